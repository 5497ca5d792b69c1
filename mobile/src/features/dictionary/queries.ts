import { getPictureDictionary, type PictureDictionary } from '@/api/generated';
import type { QueryState } from '@/components/QueryContent';
import type { Journey } from '@/domain/journeys';
import { useCachedQuery } from '@/providers/queries';

export function usePictureDictionary({
  targetLang,
  baseLang,
}: Journey): QueryState<PictureDictionary> {
  return useCachedQuery(`dictionary:${targetLang}:${baseLang}`, (client) =>
    getPictureDictionary({ client, query: { targetLang, baseLang } }),
  );
}
