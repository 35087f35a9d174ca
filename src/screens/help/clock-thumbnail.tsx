import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DialLayer } from '@/components/dial/dial-layer';
import { Hub } from '@/components/dial/hub';
import { NumberFace, NumberTarget } from '@/components/dial/number-face';
import { QUARTER_POSITIONS } from '@/domain/clock';

export function ClockThumbnail({ size }: { size: number }): ReactElement {
    return (
        <View style={{ width: size, height: size }}>
            <DialLayer>
                <NumberFace variant="thumbnail" positions={QUARTER_POSITIONS} />
                <NumberTarget position={12} isFirst />
            </DialLayer>
            <Hub />
        </View>
    );
}
