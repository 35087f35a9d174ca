import escape from 'lodash/escape';

import { pluralizeNoun } from '../../format';
import type { RangeTotals } from '../progress';
import { listQuantities } from '../totals';

export function renderSummarySection(period: RangeTotals): string {
    const { activeDayCount } = period;
    const items = [
        { value: String(activeDayCount), unit: pluralizeNoun('active day', activeDayCount) },
        ...listQuantities(period),
    ].map(({ value, unit }) => `<li><strong>${escape(value)}</strong> ${unit}</li>`);

    return `
        <section>
            <ul class="totals">${items.join('')}</ul>
            <p>
                In Stepdial, the user pictures a clock underfoot, hears a prompt and steps, reaches
                or rolls to the answer.
                <strong>Steps are counted from prompts, not sensed.</strong>
                The app does not know whether a step was taken, or whether it was correct.
            </p>
        </section>`;
}
