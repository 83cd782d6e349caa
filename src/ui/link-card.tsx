import type { ReactElement } from 'react';

import { Icon, type IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Column, Row } from './layout';
import { Panel } from './panel';
import { textWidth } from './text-size';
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
      <Row gap="m" wrap>
        <IconDisc name={icon} tone={tone} />
        {/* Large text moves below the icon, where its words have room. */}
        <Row
          gap="m"
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: textWidth(170) }}
        >
          <Column grow>
            <Txt look="strong">{title}</Txt>
            {detail ? <Txt look="detail">{detail}</Txt> : null}
          </Column>
          <Icon name="chevron-forward" size={20} />
        </Row>
      </Row>
    </Panel>
  );
}
