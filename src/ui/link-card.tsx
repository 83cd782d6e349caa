import type { ReactElement } from 'react';

import { Icon, type IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Column, Row } from './layout';
import { Panel } from './panel';
import type { Tone } from './theme';
import { Txt } from './txt';

interface LinkCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  onPress: () => void;
}

/** A card that opens another screen. */
export function LinkCard({
  icon,
  tone,
  title,
  detail,
  onPress,
}: LinkCardProps): ReactElement {
  return (
    <Panel onPress={onPress}>
      <Row gap="m">
        <IconDisc name={icon} tone={tone} />
        <Column grow>
          <Txt look="strong">{title}</Txt>
          {detail ? <Txt look="detail">{detail}</Txt> : null}
        </Column>
        <Icon name="chevron-forward" size={20} />
      </Row>
    </Panel>
  );
}
