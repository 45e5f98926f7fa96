import { formatList, type Day, type FeedItem } from '@plimsoll/training';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '../../context/useRecords';
import { sizes } from '../../theme/tokens';
import { Badge, Card, Divider, Icon, Row, Stack, Stat, Text, useLargeText } from '../../ui';
import { SESSION_ICONS } from '../plan/planWords';
import { pastDayName } from '../progress/dayWords';
import { Avatar } from './Avatar';
import { CheerButton } from './CheerButton';
import { sharedStats } from './sharedStats';

interface FeedCardProps {
  item: FeedItem;
  ownName: string;
  today: Day;
}

export const FeedCard = memo(function FeedCard({ item, ownName, today }: FeedCardProps) {
  const { session } = item;
  const stats = sharedStats(session, useSettings());
  const largeText = useLargeText();
  const cheer = !item.own && <CheerButton item={item} />;
  return (
    <Card padding="md">
      <Row gap="md" style={styles.heading}>
        <Avatar name={item.own ? ownName : item.partner.name} own={item.own} />
        <Stack accessible gap="xxs" grow>
          <Text variant="caption" tone="muted">
            <Text variant="caption" weight="semibold">
              {item.own ? 'You' : item.partner.name}
            </Text>
            {` · ${pastDayName(session.day, today)}`}
          </Text>
          <Row gap="xs">
            <Icon name={SESSION_ICONS[session.type]} size={18} tone={session.type} />
            <Text variant="h3">{session.title}</Text>
          </Row>
        </Stack>
        {!largeText && cheer}
      </Row>
      <Divider />
      <Row>
        {stats.map((stat) => (
          <Stat key={stat.label} {...stat} size="h3" grow />
        ))}
      </Row>
      {largeText && cheer}
      {item.own && (
        <Badge label={`Cheered by ${formatList(item.cheeredBy)}`} icon="heart" tone="accent" />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  // The card keeps its height when the button turns into a badge.
  heading: { minHeight: sizes.target },
});
