import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext, useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { theme } from '../constants/theme';
import type { VisitTabName } from './routes';

const tabIcons: Record<VisitTabName, IconName> = {
  Rooms: 'meeting-room',
  Systems: 'hvac',
  Electrics: 'bolt',
  Drainage: 'water-drop',
  Photos: 'photo-camera',
  Notes: 'notes',
  Materials: 'inventory-2',
  Quote: 'request-quote',
};

const MIN_TAB_WIDTH = 64;

/** Where the tabs do not all fit, the last visible one is cut in half to show that the bar scrolls. */
function getTabWidth(barWidth: number, tabCount: number, fontScale: number): number {
  const fittingCount = barWidth / (MIN_TAB_WIDTH * fontScale);
  return barWidth / (fittingCount >= tabCount ? tabCount : Math.floor(fittingCount - 0.5) + 0.5);
}

export function VisitTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const scrollRef = useRef<ScrollView>(null);
  const tabWidth = getTabWidth(width, state.routes.length, fontScale);
  const [contentWidth, setContentWidth] = useState(0);
  const activeCenter = ((state.index + 0.5) / state.routes.length) * contentWidth;
  const centeredOffset = Math.max(0, Math.min(activeCenter - width / 2, contentWidth - width));

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: centeredOffset });
  }, [centeredOffset]);

  return (
    <View
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <ScrollView
        ref={scrollRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={setContentWidth}
      >
        {state.routes.map(({ key, name }, index) => {
          const isActive = index === state.index;
          const color = isActive ? 'action' : 'secondaryText';
          return (
            <Pressable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={({ pressed }) => [styles.tab, { minWidth: tabWidth }, pressed && styles.pressed]}
            >
              {isActive && <View style={styles.indicator} />}
              <Icon name={tabIcons[name as VisitTabName]} color={theme.colors[color]} />
              <Text variant="small" color={color}>
                {name}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: theme.colors.card, borderTopWidth: 1, borderTopColor: theme.colors.border },
  tab: {
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: theme.spacing.sm,
    paddingHorizontal: theme.spacing.xs,
  },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 32,
    height: 3,
    borderRadius: 2,
    backgroundColor: theme.colors.orange,
  },
  pressed: { backgroundColor: theme.colors.tint },
});
