import { useCallback, useMemo, useRef } from 'react';
import {
  Animated,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';

import type { CommitteeDetail } from '../../../api';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { createStyles, spacing } from '../../../theme';
import type { RowView } from '../ledgerView';
import { GridCell } from './GridCell';
import { COLUMN_WIDTH, directionStyles, ROW_HEIGHT } from './layout';
import { useRenderWindow } from './useRenderWindow';

interface CellAreaProps {
  committee: CommitteeDetail;
  /** The mounted rows, which start `paddingTop` below the top of the grid. */
  rows: RowView[];
  paddingTop: number;
  viewportWidth: number;
  scrollX: Animated.Value;
}

/** The horizontally scrolling cells. It opens with the current round and the next one in view. */
export function CellArea({ committee, rows, paddingTop, viewportWidth, scrollX }: CellAreaProps) {
  const styles = useStyles();
  const { isRTL } = useTranslation();
  const { navigate } = useAppNavigation();
  const scrollView = useRef<ScrollView>(null);
  const { id: committeeId, currentRound, rounds } = committee;
  const width = rounds.length * COLUMN_WIDTH + spacing.sm;
  const firstColumnIndex = currentRound + 1 - Math.floor(viewportWidth / COLUMN_WIDTH);
  const initialOffset = Math.max(
    Math.min(firstColumnIndex * COLUMN_WIDTH, width - viewportWidth),
    0,
  );
  const { startIndex, endIndex, setOffset } = useRenderWindow({
    itemSize: COLUMN_WIDTH,
    viewportSize: viewportWidth,
    batchSize: 2,
    initialOffset,
  });

  // A new event would be detached from the native view and attached again in mid-scroll.
  const scrollHandler = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
          setOffset(nativeEvent.contentOffset.x),
      }),
    [scrollX, setOffset],
  );

  const openContribution = useCallback(
    (roundId: string, membershipId: string) =>
      navigate('Contribution', { committeeId, roundId, membershipId }),
    [navigate, committeeId],
  );

  return (
    <View style={[directionStyles.viewport, isRTL && directionStyles.mirrored]}>
      <Animated.ScrollView
        ref={scrollView}
        testID="ledger-columns"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onContentSizeChange={() =>
          scrollView.current?.scrollTo({ x: initialOffset, animated: false })
        }
        scrollEventThrottle={1}
        onScroll={scrollHandler}
      >
        <View style={[styles.content, { width, paddingTop }]}>
          {rows.map(({ membership, cells }) => (
            <View key={membership.id} style={styles.row}>
              <View style={{ width: startIndex * COLUMN_WIDTH }} />
              {cells.slice(startIndex, endIndex).map((cell) => (
                <GridCell
                  key={cell.round.id}
                  {...cell}
                  membership={membership}
                  onPress={openContribution}
                />
              ))}
            </View>
          ))}
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  row: { height: ROW_HEIGHT, flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
}));
