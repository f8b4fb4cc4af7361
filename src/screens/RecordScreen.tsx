import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LanguageButton } from '../components/LanguageButton';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useIsPhoneLandscape } from '../components/useIsPhoneLandscape';
import type { StackScreenProps } from '../navigation/types';
import { IdleContent } from '../recording/components/IdleContent';
import { LeaveRecordingDialog } from '../recording/components/LeaveRecordingDialog';
import { LiveTranscript } from '../recording/components/LiveTranscript';
import { RecordingControls } from '../recording/components/RecordingControls';
import { RecordingNotices } from '../recording/components/RecordingNotices';
import { SpeechLanguageSheet } from '../recording/components/SpeechLanguageSheet';
import { selectRecording } from '../recording/recordingSlice';
import { chooseSpeechLanguage } from '../recording/recordingThunks';
import { useRecordingRoute } from '../recording/useRecordingRoute';
import { useRecordingSetup } from '../recording/useRecordingSetup';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { spacing } from '../theme';

export function RecordScreen(props: StackScreenProps<'Record'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPhoneLandscape = useIsPhoneLandscape();
  const [chosenTag, setChosenTag] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const setup = useRecordingSetup(chosenTag);
  const { requestStart, leaveRequest } = useRecordingRoute(props);
  const activeTag = useAppSelector(state => selectRecording(state)?.language);
  const isRecording = activeTag !== undefined;
  const languageTag =
    activeTag ?? ('languageTag' in setup ? setup.languageTag : null);
  const openSheet = (): void => setIsSheetOpen(true);

  function chooseLanguage(tag: string): void {
    setChosenTag(tag);
    setIsSheetOpen(false);
    dispatch(chooseSpeechLanguage(tag));
  }

  const controls = languageTag &&
    (isRecording || setup.status === 'installed') && (
      <RecordingControls
        isNarrow={isPhoneLandscape}
        onStart={() => requestStart(languageTag)}
      />
    );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('recording.title')}
          button={
            languageTag && (
              <LanguageButton languageTag={languageTag} onPress={openSheet} />
            )
          }
        />
      }
      footer={!isPhoneLandscape && controls}
    >
      <View style={[styles.row, isPhoneLandscape && styles.landscape]}>
        <View style={styles.content}>
          {isRecording ? (
            <>
              <LiveTranscript />
              <RecordingNotices onChooseLanguage={openSheet} />
            </>
          ) : (
            <IdleContent setup={setup} onChooseLanguage={openSheet} />
          )}
        </View>
        {isPhoneLandscape && controls}
      </View>
      {isSheetOpen && (
        <SpeechLanguageSheet
          selectedTag={languageTag}
          onSelect={chooseLanguage}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {leaveRequest && <LeaveRecordingDialog onCancel={leaveRequest.cancel} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  landscape: { paddingBottom: spacing.sm },
  content: { flex: 1 },
});
