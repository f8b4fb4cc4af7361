import Check from 'lucide-react-native/icons/check';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getLanguageName } from '../i18n/languageNames';
import { spacing } from '../theme';
import { normalizeSearchText } from '../utils/searchText';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { SectionHeading } from './SectionHeading';
import { Text } from './Text';

const SHEET_HEIGHT = 540;

export interface LanguageOption {
  tag: string;
  title: string;
  subtitle?: string;
  /** Replaces the check mark, for example with a download icon. */
  trailing?: ReactNode;
  accessibilityHint?: string;
}

interface LanguageSection {
  title: string;
  options: LanguageOption[];
}

/** Returns an option with the native name, and the English name if it differs. */
export function createLanguageOption(tag: string): LanguageOption {
  const { native, english } = getLanguageName(tag);
  return {
    tag,
    title: native,
    subtitle: english === native ? undefined : english,
  };
}

function filterSections(
  sections: LanguageSection[],
  query: string,
): LanguageSection[] {
  const terms = normalizeSearchText(query).split(/\s+/);
  function isMatch({ tag, title }: LanguageOption): boolean {
    const names = normalizeSearchText(
      `${title} ${getLanguageName(tag).english}`,
    );
    return terms.every(term => names.includes(term));
  }
  return sections
    .map(section => ({ ...section, options: section.options.filter(isMatch) }))
    .filter(section => section.options.length > 0);
}

interface LanguageSheetProps {
  title: string;
  sections: LanguageSection[];
  selectedTag: string | null;
  onSelect: (tag: string) => void;
  onClose: () => void;
  /** Shown above the list: a notice, or a loading or empty state. */
  children?: ReactNode;
}

export function LanguageSheet({
  title,
  sections,
  selectedTag,
  onSelect,
  onClose,
  children,
}: LanguageSheetProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingSections = filterSections(sections, query);
  return (
    <BottomSheet
      title={title}
      height={SHEET_HEIGHT}
      onClose={onClose}
      header={
        <SearchField
          label={t('common.language.search')}
          onChangeText={setQuery}
          background="surfaceContainer"
        />
      }
    >
      {children}
      {matchingSections.map(section => (
        <Fragment key={section.title}>
          <SectionHeading style={styles.heading}>
            {section.title}
          </SectionHeading>
          {section.options.map(({ tag, trailing, ...labels }) => (
            <ListRow
              key={tag}
              role="radio"
              aria-checked={tag === selectedTag}
              trailing={
                trailing ??
                (tag === selectedTag && <Icon source={Check} color="primary" />)
              }
              onPress={() => onSelect(tag)}
              {...labels}
            />
          ))}
        </Fragment>
      ))}
      {matchingSections.length === 0 && query !== '' && (
        <Text color="onSurfaceVariant" align="center" style={styles.noMatch}>
          {t('common.language.noMatch', { query })}
        </Text>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingBottom: 0 },
  noMatch: { padding: spacing.xxxl },
});
