import type { ReactElement } from 'react';

import { attempt, useBooks } from '../books/books';
import { catalogues, language, t } from '../messages';
import { Choice } from '../ui/Choice';

export function LanguageChoice(): ReactElement {
  const { store } = useBooks();
  const options = Object.entries(catalogues).map(
    ([code, messages]) => [code, messages['language.name']] as const,
  );
  return (
    <Choice
      bare
      label={t('settings.language')}
      options={options}
      value={language()}
      onChange={(code) => void attempt(store.setDevice({ language: code }))}
    />
  );
}
