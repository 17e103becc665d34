import { useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { SharedValue } from 'react-native-reanimated';

import type { CommitteeDetail, Membership } from '../../../api';
import { Notice, playHaptic, Text, useScrollProps } from '../../../components';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme';
import { countOpenSlots } from '../../committees/selectors';
import { MoveSheet } from './MoveSheet';
import { OrderRow } from './OrderRow';
import type { OrderDraft } from './useOrderDraft';

/** The list's pan gesture yields to scrolling and to the back swipe, except while a row is held. */
const ACTIVATION_DISTANCES = { idle: 20, dragging: 1 };
/** A move applies when this spring ends, and Reanimated 4 ignores the list's own thresholds. */
const SPRING_CONFIG = { stiffness: 300, energyThreshold: 1e-5 };

interface OrderListProps {
  committee: CommitteeDetail;
  draft: OrderDraft;
}

export function OrderList({ committee, draft }: OrderListProps) {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  const [selected, setSelected] = useState<Membership>();
  const [isDragging, setIsDragging] = useState(false);
  const activeIndex = useRef<SharedValue<number>>(null);
  const { memberships } = draft;
  const openSlotCount = countOpenSlots(committee);

  function moveMember(sourceIndex: number, targetIndex: number) {
    const membership = memberships[sourceIndex];
    if (!membership || !memberships[targetIndex] || sourceIndex === targetIndex) return;
    draft.moveMember(membership.id, targetIndex);
    playHaptic('impact');
    AccessibilityInfo.announceForAccessibility(
      t('members.order.rowLabel', { name: membership.displayName, payoutRound: targetIndex + 1 }),
    );
  }

  return (
    <>
      <DraggableFlatList
        {...scrollProps}
        testID="payout-order"
        containerStyle={styles.list}
        activationDistance={ACTIVATION_DISTANCES[isDragging ? 'dragging' : 'idle']}
        animationConfig={SPRING_CONFIG}
        onAnimValInit={({ activeIndexAnim }) => {
          activeIndex.current = activeIndexAnim;
        }}
        // Every row stays mounted, or one that is dragged far would leave the render window.
        initialNumToRender={memberships.length}
        data={memberships}
        keyExtractor={({ id }) => id}
        onDragBegin={() => {
          setIsDragging(true);
          playHaptic('impact');
        }}
        onPlaceholderIndexChange={() => playHaptic('selection')}
        onDragEnd={({ from, to }) => {
          // The list resets itself only after a move. Otherwise the next drag would not auto-scroll.
          if (from === to) activeIndex.current?.set(-1);
          setIsDragging(false);
          moveMember(from, to);
        }}
        renderItem={({ item, drag, isActive }) => {
          const index = memberships.indexOf(item);
          return (
            <OrderRow
              committee={committee}
              membership={item}
              isPinned={draft.pinnedIds.includes(item.id)}
              isDragging={isActive}
              onDrag={drag}
              onPress={() => setSelected(item)}
              onMoveBy={(offset) => moveMember(index, index + offset)}
              onTogglePin={() => {
                playHaptic('selection');
                draft.togglePin(item.id);
              }}
            />
          );
        }}
        ListHeaderComponent={
          <Text variant="caption" color="textMuted">
            {t('members.order.instructions')}
          </Text>
        }
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={
          openSlotCount > 0 ? (
            <Notice message={t('members.order.openSlots', { count: openSlotCount })} />
          ) : null
        }
      />
      {selected && (
        <MoveSheet
          committee={committee}
          membership={selected}
          order={memberships}
          onMove={moveMember}
          onClose={() => setSelected(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
