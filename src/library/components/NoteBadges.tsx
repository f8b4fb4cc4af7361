import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { formatDuration } from '../../i18n/format';
import { getLanguageName } from '../../i18n/languageNames';
import { spacing } from '../../theme';
import type { Note } from '../types';
import { SOURCE_APPEARANCE } from './sourceAppearance';

interface NoteBadgesProps extends Pick<
  Note,
  'source' | 'language' | 'durationSec' | 'pageCount'
> {
  /** Further badges. */
  children?: ReactNode;
}

/** A note that combines recordings and scans shows its duration and its page count. */
export function NoteBadges({
  source,
  language,
  durationSec,
  pageCount,
  children,
}: NoteBadgesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.badges}>
      {durationSec !== null && (
        <Badge
          label={formatDuration(durationSec)}
          {...SOURCE_APPEARANCE.voice}
        />
      )}
      {pageCount > 0 && (
        <Badge
          label={t('common.pageCount', { count: pageCount })}
          {...SOURCE_APPEARANCE[source === 'import' ? 'import' : 'scan']}
        />
      )}
      <Badge label={getLanguageName(language).native} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
