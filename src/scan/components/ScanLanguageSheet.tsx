import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  createLanguageOption,
  LanguageSheet,
} from '../../components/LanguageSheet';
import { Notice } from '../../components/Notice';
import { spacing } from '../../theme';
import { useGetScanLanguagesQuery } from '../useScanLanguage';

interface ScanLanguageSheetProps {
  selectedTag: string;
  onSelect: (tag: string) => void;
  onClose: () => void;
}

export function ScanLanguageSheet(props: ScanLanguageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { data: tags = [], isError, refetch } = useGetScanLanguagesQuery();
  const sortedOptions = tags
    .map(createLanguageOption)
    .sort((left, right) => left.title.localeCompare(right.title));
  const options = [
    ...sortedOptions.filter(({ tag }) => tag === props.selectedTag),
    ...sortedOptions.filter(({ tag }) => tag !== props.selectedTag),
  ];
  return (
    <LanguageSheet
      title={t('scan.language.title')}
      sections={[{ title: t('scan.language.supported'), options }]}
      {...props}
    >
      {isError && (
        <Notice
          icon={TriangleAlert}
          tone="error"
          message={t('scan.language.loadFailed')}
          button={{
            label: t('common.tryAgain'),
            onPress: () => void refetch(),
          }}
          style={styles.notice}
        />
      )}
    </LanguageSheet>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: spacing.lg } });
