import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LanguageButton } from '../components/LanguageButton';
import { Notice } from '../components/Notice';
import { ScreenHeader } from '../components/ScreenHeader';
import type { StackScreenProps } from '../navigation/types';
import { ExtractionFooter } from '../scan/components/ExtractionFooter';
import { LeaveScanDialog } from '../scan/components/LeaveScanDialog';
import { ReviewFooter } from '../scan/components/ReviewFooter';
import { ScanContent } from '../scan/components/ScanContent';
import { ScanLanguageSheet } from '../scan/components/ScanLanguageSheet';
import { ScanLayout } from '../scan/components/ScanLayout';
import { extractText } from '../scan/extractText';
import { usePageCapture } from '../scan/usePageCapture';
import { useRouteScan } from '../scan/useRouteScan';
import { useScanLanguage } from '../scan/useScanLanguage';
import { settingsChanged } from '../settings/settingsSlice';
import { useAppDispatch } from '../store/hooks';
import { spacing } from '../theme';

export function ScanScreen(props: StackScreenProps<'Scan'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { scan, extraction, selectedPageIndex, hasWriteFailed, leaveRequest } =
    useRouteScan(props);
  const capture = usePageCapture(scan);
  const { language, isLoading: isLanguageLoading } = useScanLanguage();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const pageCount = scan.pages.length;
  const showsPages = pageCount > 0 && !scan.pendingCapture && !capture.failure;
  const canChangeLanguage =
    !isLanguageLoading && extraction?.status !== 'running';

  function startExtraction(tag: string): void {
    void dispatch(extractText(scan, tag));
  }

  function changeLanguage(tag: string): void {
    setIsLanguageSheetOpen(false);
    dispatch(settingsChanged({ scanLanguage: tag }));
    if (extraction?.status === 'incomplete') {
      startExtraction(tag);
    }
  }

  const footer = extraction ? (
    <ExtractionFooter
      key={extraction.status}
      scan={scan}
      status={extraction.status}
      onRetry={() => startExtraction(language)}
      onChangeLanguage={() => setIsLanguageSheetOpen(true)}
    />
  ) : (
    <ReviewFooter
      scan={scan}
      selectedIndex={selectedPageIndex}
      onCapture={capture.startCapture}
      onExtract={() => startExtraction(language)}
    />
  );

  return (
    <ScanLayout
      header={
        <ScreenHeader
          title={
            pageCount > 0
              ? t('common.pageCount', { count: pageCount })
              : t('scan.title')
          }
          button={
            canChangeLanguage && (
              <LanguageButton
                languageTag={language}
                onPress={() => setIsLanguageSheetOpen(true)}
              />
            )
          }
        />
      }
      footer={showsPages && footer}
    >
      {showsPages && hasWriteFailed && (
        <Notice
          icon={TriangleAlert}
          tone="error"
          message={t('scan.notStored')}
          style={styles.notice}
        />
      )}
      <ScanContent
        scan={scan}
        extraction={extraction}
        selectedPageIndex={selectedPageIndex}
        capture={capture}
      />
      {isLanguageSheetOpen && (
        <ScanLanguageSheet
          selectedTag={language}
          onSelect={changeLanguage}
          onClose={() => setIsLanguageSheetOpen(false)}
        />
      )}
      {leaveRequest && <LeaveScanDialog scan={scan} request={leaveRequest} />}
    </ScanLayout>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
