import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageButton } from '../components/LanguageButton';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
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

export function RecordScreen(props: StackScreenProps<'Record'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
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
      footer={
        languageTag &&
        (isRecording || setup.status === 'installed') && (
          <RecordingControls onStart={() => requestStart(languageTag)} />
        )
      }
    >
      {isRecording ? (
        <>
          <LiveTranscript />
          <RecordingNotices onChooseLanguage={openSheet} />
        </>
      ) : (
        <IdleContent setup={setup} onChooseLanguage={openSheet} />
      )}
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
