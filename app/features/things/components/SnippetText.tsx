import type { ReactElement } from 'react';

import { Text } from '@app/components/Text';
import type { MatchSnippet } from '@data/search/matchSnippet';

interface SnippetTextProps {
  snippet: MatchSnippet;
  numberOfLines: number;
}

/** The text that matched a search, with the match emphasized. */
export function SnippetText({
  snippet: { label, before, match, after },
  numberOfLines,
}: SnippetTextProps): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={numberOfLines}>
      {label}: {before}
      <Text variant="caption" color="accent" weight="700">
        {match}
      </Text>
      {after}
    </Text>
  );
}
