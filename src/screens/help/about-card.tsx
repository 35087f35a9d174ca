import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout/card';
import { Divider } from '@/components/layout/divider';
import { Text } from '@/components/primitives/text';

const CREDITS = [
    {
        subject: 'Japanese voice (CC BY 3.0)',
        // The voice's licence requires this attribution.
        source: 'HTS Voice Mei, MMDAgent Project Team, © 2009-2013 Nagoya Institute of Technology',
    },
    { subject: 'English voice', source: 'Flite (Carnegie Mellon University)' },
    { subject: 'Other voices', source: 'eSpeak NG' },
    { subject: 'Typeface', source: 'Inter' },
];

export function AboutCard(): ReactElement {
    const version = Constants.expoConfig?.version;

    return (
        <Card title="Stepdial" caption={version && `Version ${version}`}>
            <Divider />
            {CREDITS.map(({ subject, source }) => (
                <View key={subject} accessible>
                    <Text variant="captionStrong">{subject}</Text>
                    <Text variant="caption" color="textMuted">
                        {source}
                    </Text>
                </View>
            ))}
        </Card>
    );
}
