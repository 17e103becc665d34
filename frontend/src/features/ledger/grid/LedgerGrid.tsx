import { useState } from 'react';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';

import { hasArabicScript, useIsCompact, useScrollProps } from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';
import type { LedgerSectionProps } from '../types';
import { CellArea } from './CellArea';
import { GridHeader } from './GridHeader';
import { ROW_HEIGHT } from './layout';
import { Legend } from './Legend';
import { NameCell } from './NameCell';
import { getShortNames } from './shortNames';
import { useRenderWindow } from './useRenderWindow';

const STICKY_INDICES = [1];

/** Members by rounds. The round headers and the names stay in view, and only nearby cells mount. */
export function LedgerGrid({ ledger, header, onRefresh }: LedgerSectionProps) {
  const styles = useStyles();
  const scrollProps = useScrollProps(onRefresh);
  const { width, height } = useWindowDimensions();
  const isCompact = useIsCompact();
  const [scrollX] = useState(() => new Animated.Value(0));
  const [headerHeight, setHeaderHeight] = useState(0);
  const { startIndex, endIndex, setOffset } = useRenderWindow({
    itemSize: ROW_HEIGHT,
    viewportSize: height,
    batchSize: 4,
  });

  const { committee, rows } = ledger;
  const mountedRows = rows.slice(startIndex, endIndex);
  const paddingTop = startIndex * ROW_HEIGHT;
  const shortNames = getShortNames(rows.map(({ membership }) => membership.displayName));
  // An avatar tells neither Urdu names nor the slots of one person apart.
  const isNumbered = shortNames.some(hasArabicScript) || new Set(shortNames).size < rows.length;
  const nameWidth = isCompact && !isNumbered ? 96 : 122;

  return (
    <ScrollView
      {...scrollProps}
      testID="ledger-rows"
      stickyHeaderIndices={STICKY_INDICES}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y - headerHeight)}
    >
      <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
        {header}
      </View>
      <GridHeader committee={committee} nameWidth={nameWidth} scrollX={scrollX} />
      <View style={[styles.body, { height: rows.length * ROW_HEIGHT + spacing.xs }]}>
        <View style={{ width: nameWidth, paddingTop }}>
          {mountedRows.map(({ membership }, index) => (
            <NameCell
              key={membership.id}
              membership={membership}
              shortName={shortNames[startIndex + index]}
              isNumbered={isNumbered}
            />
          ))}
        </View>
        <CellArea
          committee={committee}
          rows={mountedRows}
          paddingTop={paddingTop}
          viewportWidth={width - 2 * spacing.lg - nameWidth}
          scrollX={scrollX}
        />
      </View>
      <Legend />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  body: {
    flexDirection: 'row',
    // Hides the first row's divider under the header's.
    marginTop: -1,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
