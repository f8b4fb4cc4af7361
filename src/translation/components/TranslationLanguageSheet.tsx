import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createLanguageOption,
  LanguageSheet,
  type LanguageOption,
} from '../../components/LanguageSheet';
import { getLanguageName } from '../../i18n/languageNames';
import {
  AUTO_DETECT,
  type SourceLanguage,
} from '../../services/translator/types';
import { listTargetTags, type LanguagePair } from '../languagePair';

function createSortedOptions(tags: string[]): LanguageOption[] {
  return tags
    .map(tag => ({ tag, name: getLanguageName(tag).english }))
    .sort((left, right) => left.name.localeCompare(right.name))
    .map(({ tag }) => createLanguageOption(tag));
}

interface TranslationLanguageSheetProps {
  field: keyof LanguagePair;
  pair: LanguagePair;
  languages: SourceLanguage[];
  onSelect: (tag: string) => void;
  onClose: () => void;
}

export function TranslationLanguageSheet({
  field,
  pair,
  languages,
  ...props
}: TranslationLanguageSheetProps): ReactNode {
  const { t } = useTranslation();
  const options =
    field === 'source'
      ? [
          { tag: AUTO_DETECT, title: t('translation.detectLanguage') },
          ...createSortedOptions(languages.map(({ tag }) => tag)),
        ]
      : createSortedOptions(listTargetTags(languages, pair.source));
  return (
    <LanguageSheet
      title={t(`translation.${field}.title`)}
      sections={[{ title: t('translation.availableLanguages'), options }]}
      selectedTag={pair[field]}
      {...props}
    />
  );
}
