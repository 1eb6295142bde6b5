import type { ReactElement } from 'react';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@app/components/Text';
import { useReduceMotion } from '@app/hooks/useReduceMotion';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { Illustration } from './Illustration';
import { OrganizeDrawing } from './OrganizeDrawing';
import { PageControl } from './PageControl';
import { RecordDrawing } from './RecordDrawing';
import { TagDrawing } from './TagDrawing';

const PANELS = [
  {
    Drawing: RecordDrawing,
    title: 'Record everything\nyou own',
    message:
      'Photos, notes and repairs for your everyday items, gear and keepsakes.',
  },
  {
    Drawing: OrganizeDrawing,
    title: 'Organize it the\nway you live',
    message:
      'Put Things in containers and spaces, and find any of them in seconds.',
  },
  {
    Drawing: TagDrawing,
    title: 'Tag it, tap it,\nsee what’s inside',
    message:
      'Link an optional NFC tag or print a label, then scan it to open the Thing.',
  },
];

interface OnboardingPagerProps {
  width: number;
  illustrationHeight: number;
}

export function OnboardingPager({
  width,
  illustrationHeight,
}: OnboardingPagerProps): ReactElement {
  const pager = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const { isLargeText } = useTheme();
  const isMotionReduced = useReduceMotion();

  return (
    <View>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }
      >
        {PANELS.map(({ Drawing, title, message }) => (
          <View key={title} style={{ width }}>
            <Illustration width={width} height={illustrationHeight}>
              <Drawing />
            </Illustration>
            <View style={styles.text}>
              <Text
                role="heading"
                variant="title"
                align="center"
                maxFontSizeMultiplier={1.1}
              >
                {isLargeText ? title.replace('\n', ' ') : title}
              </Text>
              <Text color="textSecondary" align="center">
                {message}
              </Text>
            </View>
          </View>
        ))}
      </ScrollView>
      <PageControl
        pageCount={PANELS.length}
        pageIndex={pageIndex}
        onSelect={index =>
          pager.current?.scrollTo({
            x: index * width,
            animated: !isMotionReduced,
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    gap: SPACING.sm,
    paddingTop: SPACING.xxxl,
    paddingHorizontal: SPACING.xxl,
  },
});
