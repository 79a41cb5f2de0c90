import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useThemeColors } from '@/hooks/useThemeColors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
}

export interface SwipeableRowProps {
  /** Revealed by a swipe to the left. Offer them elsewhere too: not everyone can swipe. */
  actions: readonly SwipeAction[];
  children: ReactNode;
}

/** Larger than any screen, so a closed row leaves a swipe to the right to the back gesture. */
const UNREACHABLE_OFFSET = 10_000;
const ACTION_WIDTH = 80;

export function SwipeableRow({ actions, children }: SwipeableRowProps): ReactElement {
  const colors = useThemeColors();
  const [isOpen, setIsOpen] = useState(false);
  const [isDragging, setIsDragging] = useState(false);

  return (
    <Swipeable
      enabled={actions.length > 0}
      overshootFriction={8}
      rightThreshold={40}
      dragOffsetFromLeftEdge={isOpen ? undefined : UNREACHABLE_OFFSET}
      onSwipeableOpenStartDrag={() => setIsDragging(true)}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableClose={() => {
        setIsOpen(false);
        setIsDragging(false);
      }}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      renderRightActions={(_progress, _translation, row) => (
        <View
          aria-hidden={!isOpen}
          style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}
        >
          {(isDragging || isOpen) &&
            actions.map(({ label, icon, onPress, isDestructive }) => (
              <Touchable
                key={label}
                label={label}
                feedback="fade"
                tabIndex={isOpen ? 0 : -1}
                onPress={() => {
                  row.close();
                  onPress();
                }}
                style={[
                  styles.action,
                  { backgroundColor: isDestructive ? colors.dangerFill : colors.accentFill },
                ]}
              >
                <Icon icon={icon} color="onFill" />
                <AppText variant="micro" color="onFill" numberOfLines={1}>
                  {label}
                </AppText>
              </Touchable>
            ))}
        </View>
      )}
    >
      <View style={{ pointerEvents: isDragging ? 'none' : 'auto' }}>{children}</View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 4 },
});
