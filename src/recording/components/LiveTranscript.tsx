import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { memo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { motion, size, spacing, radius } from '../../theme';
import { getWordSeparator } from '../../utils/text';
import { selectTranscript } from '../recordingSlice';
import { hasWords } from '../transcript';

const FinishedParagraph = memo(function FinishedParagraph({
  text,
}: {
  text: string;
}): ReactNode {
  return (
    <Text variant="transcript" style={styles.paragraph}>
      {text}
    </Text>
  );
});

/** The only component that renders on a partial result. */
function LastParagraph(): ReactNode {
  const { t } = useTranslation();
  const transcript = useAppSelector(selectTranscript);
  const { committedText, pendingText } = transcript;
  if (!hasWords(transcript)) {
    return (
      <Text variant="transcript" color="onSurfaceVariant">
        {t('recording.emptyTranscript')}
      </Text>
    );
  }
  return (
    <Text variant="transcript">
      {committedText + getWordSeparator(committedText, pendingText)}
      <Text variant="transcript" color="primary">
        {pendingText}
      </Text>
    </Text>
  );
}

/** Follows new words until the user scrolls up. */
export function LiveTranscript(): ReactNode {
  const { t } = useTranslation();
  const paragraphs = useAppSelector(
    state => selectTranscript(state).finishedParagraphs,
  );
  const scrollViewRef = useRef<ScrollView>(null);
  const lastOffsetRef = useRef(0);
  const [isFollowing, setIsFollowing] = useState(true);

  function scrollToLatest(): void {
    scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  // New text also moves the end away, so only an upward scroll stops following.
  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distanceToEnd =
      contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToEnd < spacing.sm) {
      setIsFollowing(true);
    } else if (contentOffset.y < lastOffsetRef.current) {
      setIsFollowing(false);
    }
    lastOffsetRef.current = contentOffset.y;
  }

  function handleResize(): void {
    if (isFollowing) {
      scrollToLatest();
    }
  }

  return (
    <Card style={styles.card}>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onScroll={event => handleScroll(event.nativeEvent)}
        onLayout={handleResize}
        onContentSizeChange={handleResize}
      >
        {/* A separate parent keeps the cost of a partial result independent of the paragraph count. */}
        <View collapsable={false}>
          {paragraphs.map((text, index) => (
            // eslint-disable-next-line @eslint-react/no-array-index-key -- Paragraphs are only appended.
            <FinishedParagraph key={index} text={text} />
          ))}
        </View>
        <LastParagraph />
      </ScrollView>
      {!isFollowing && (
        <Animated.View
          entering={FadeIn.duration(motion.shortMs)}
          style={styles.jumpButton}
        >
          <Button
            label={t('recording.jumpToLatest')}
            icon={ArrowDown}
            isCompact
            onPress={() => {
              setIsFollowing(true);
              scrollToLatest();
            }}
          />
        </Animated.View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    minHeight: size.header,
    marginHorizontal: spacing.gutter,
    borderRadius: radius.largeCard,
  },
  content: { padding: spacing.xl },
  paragraph: { marginBottom: spacing.lg },
  jumpButton: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
});
