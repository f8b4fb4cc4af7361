import { useState } from 'react';
import { useServices } from '../services/ServicesContext';
import type { SourceLanguage } from '../services/translator/types';
import { selectSettings, settingsChanged } from '../settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { resolveLanguagePair, type LanguagePair } from './languagePair';

interface LanguagePairControls {
  pair: LanguagePair;
  selectLanguage: (field: keyof LanguagePair, tag: string) => void;
}

/** The source starts as the note's language. The target is remembered in the settings. */
export function useLanguagePair(
  languages: SourceLanguage[] | undefined,
  noteLanguage: string,
): LanguagePairControls {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const { translationTarget } = useAppSelector(selectSettings);
  const [preferredSource, setPreferredSource] = useState(noteLanguage);
  const deviceTags = device.getLanguageTags();

  return {
    pair: resolveLanguagePair(
      languages,
      preferredSource,
      translationTarget ? [translationTarget, ...deviceTags] : deviceTags,
    ),
    selectLanguage(field, tag) {
      if (field === 'source') {
        setPreferredSource(tag);
      } else {
        dispatch(settingsChanged({ translationTarget: tag }));
      }
    },
  };
}
