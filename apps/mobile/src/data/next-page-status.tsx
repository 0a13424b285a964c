import type { Page } from '@diario/core/api/route';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { getErrorMessage } from './error-message';
import type { PagedQuery } from './use-paged-query';

/** The footer of a paged list. Scrolling loads the next page; the button is for retries. */
export function NextPageStatus({ query }: { query: PagedQuery<Page<unknown>> }) {
  if (!query.data?.next) return null;
  return (
    <>
      {!!query.moreError && <Notice message={getErrorMessage(query.moreError)} />}
      <Button label="Mostrar mais" variant="plain" onPress={query.loadMore} />
    </>
  );
}
