import {
  AUTHOR_PAGES,
  type AppConfig,
  type Profile,
  type SpeciesTag,
} from '@nature-guide/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { Workspace } from './lib/autosave';

/** What every page has once someone is signed in. */
export interface Site extends Workspace {
  config: AppConfig;
  profile: Profile;
}

export const SiteContext = createContext<Site | null>(null);

export const useSite = (): Site => use(SiteContext) as Site;

export const editorPath = (id: string): string => `${AUTHOR_PAGES.home}/outings/${id}`;
export const reviewPath = (id: string): string => `${AUTHOR_PAGES.review}/${id}`;

export function useSpecies(): UseQueryResult<SpeciesTag[]> {
  const { api } = useSite();
  return useQuery({ queryKey: ['species'], queryFn: () => api.getSpecies() });
}
