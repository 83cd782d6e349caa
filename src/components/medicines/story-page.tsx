import { router, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { sameMedicine } from '@/domain/history/entries';
import { labelOf, medicineOf } from '@/domain/history/medicine';
import {
  describeChange,
  describeGap,
  describeSupply,
  storyOf,
  type Chapter,
} from '@/domain/medicines/story';
import { formatDate, formatSpan } from '@/domain/shared/calendar';
import { countOf, dotted, fullName } from '@/domain/shared/wording';
import { savedPrescriptions } from '@/infrastructure/prescriptions/saved-prescriptions';
import {
  ActionButton,
  Column,
  Notice,
  Page,
  Panel,
  Placeholder,
  Tag,
  Txt,
} from '@/ui';

import { fillLink } from '../history/links';
import { useLinkedEntries } from '../history/use-linked-entries';
import { useHousehold } from '../session/session-context';
import { Freshness } from '../shared/freshness';
import { NotLoaded } from '../shared/not-loaded';
import { useSaved } from '../shared/use-saved';
import { SupplyPicture } from './supply-picture';

function ChapterCard({
  chapter: { fill, supply, changes },
  memberId,
}: {
  chapter: Chapter;
  memberId: string;
}): ReactElement {
  return (
    <Panel onPress={() => router.push(fillLink(memberId, fill.id))}>
      <Column gap="xs">
        <Txt look="strong">
          {dotted(formatDate(fill.fillDate), labelOf(fill))}
        </Txt>
        {fill.status === 'reversed' ? (
          <Tag label="Reversed" tone="caution" />
        ) : (
          <Txt look="detail">
            {supply
              ? `Estimated supply ${formatSpan(supply)}`
              : 'Supply unknown'}
          </Txt>
        )}
        {changes.map((change) => (
          <Tag key={change.kind} tone="good" label={describeChange(change)} />
        ))}
      </Column>
    </Panel>
  );
}

/** One medicine across renewals, reached from one of its fills or from a prescription. */
export function StoryPage(): ReactElement {
  const params = useLocalSearchParams<{
    fill?: string;
    prescription?: string;
  }>();
  const { today } = useHousehold();
  const history = useLinkedEntries();
  const { entries, member } = history;
  const prescriptions =
    useSaved(savedPrescriptions, member.id).value?.prescriptions ?? [];
  const asked = prescriptions.find(({ id }) => id === params.prescription);
  const askedKey = asked && medicineOf(asked).key;
  const medicine = entries.find((entry) =>
    asked
      ? entry.fill.ndc === asked.ndc || entry.medicine.key === askedKey
      : entry.fill.id === params.fill,
  )?.medicine;
  if (!medicine || !history.complete) {
    return (
      <Page title="Medicine">
        {history.complete ? (
          <Placeholder
            icon="time-outline"
            title="No fill on record"
            text="Fills of this medicine will appear here."
          />
        ) : (
          <NotLoaded what="this history" state={history} />
        )}
      </Page>
    );
  }

  const story = storyOf(
    sameMedicine(entries, member.id, medicine).map(({ fill }) => fill),
  );
  const prescription = prescriptions.find(
    (rx) => !rx.successorId && medicineOf(rx).key === medicine.key,
  );
  return (
    <Page title="Medicine">
      <Column>
        <Txt look="heading">{medicine.name}</Txt>
        <Txt>
          {dotted(fullName(member), countOf(story.chapters.length, 'fill'))}
        </Txt>
      </Column>
      <Panel title={describeSupply(story)}>
        <SupplyPicture story={story} today={today} />
      </Panel>
      {prescription && (
        <ActionButton
          kind="secondary"
          label="View prescription"
          onPress={() =>
            router.push({
              pathname: '/prescription/[id]',
              params: { id: prescription.id, member: member.id },
            })
          }
        />
      )}
      <Column gap="s">
        {[...story.chapters].reverse().map((chapter) => (
          <Fragment key={chapter.fill.id}>
            <ChapterCard chapter={chapter} memberId={member.id} />
            {chapter.gap && (
              <Notice
                tone="caution"
                icon="remove-circle-outline"
                title={describeGap(chapter.gap)}
                text={formatSpan(chapter.gap)}
              />
            )}
          </Fragment>
        ))}
      </Column>
      <Freshness state={history} />
    </Page>
  );
}
