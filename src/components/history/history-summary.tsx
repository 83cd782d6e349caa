import type { ReactElement, ReactNode } from 'react';

import { describeRange } from '@/domain/history/date-range';
import { describeOmissions, describePaid } from '@/domain/history/totals';
import { countOf, dotted } from '@/domain/shared/wording';
import { Column, Notice, Panel, Txt } from '@/ui';

import { describePeople, type HistoryView } from './history-filters';

/** The count and the amount paid for exactly what is shown. */
export function HistorySummary({
  view: { totals, people, filters, complete },
  children,
}: {
  view: HistoryView;
  children?: ReactNode;
}): ReactElement {
  const omissions = describeOmissions(totals);
  return (
    <Panel>
      <Column aria-live="polite">
        <Txt look="detail">
          {dotted(describePeople(people), describeRange(filters.range))}
        </Txt>
        <Txt look="heading">{`${countOf(totals.fills, 'fill')} · ${describePaid(totals.member)}`}</Txt>
        {omissions && <Txt look="detail">{omissions}</Txt>}
      </Column>
      {!complete && (
        <Notice
          tone="caution"
          text="Some of this history has not loaded yet, so the list and total may be short."
        />
      )}
      {children}
    </Panel>
  );
}
