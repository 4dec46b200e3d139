import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import type { View } from '../sync/collection.ts';
import type { ListResource, Resource } from '../sync/resource.ts';
import { useAccount } from './provider.tsx';

type ParamsArgument<Params> = undefined extends Params ? [] : [params: Params];

export interface ResourceState<Data> extends View<Data> {
  /** True only during `refresh`, so it suits a pull-to-refresh spinner. */
  isRefreshing: boolean;
  refresh(): Promise<void>;
}

/** Saved data with pending actions laid over it, kept fresh while the component is mounted. */
export function useResource<Data, Row, Params>(
  resource: Resource<Data, Row, Params>,
  ...[params]: ParamsArgument<Params>
): ResourceState<Data> {
  const collection = useAccount().open(resource, params as Params);
  useEffect(() => collection.hold(), [collection]);
  const view = useSyncExternalStore(collection.changed.listen, () => collection.view());
  return { ...view, ...useRefresh(collection) };
}

/** One row of a list that has `fetchRow`. It is fetched if it isn't saved, and kept even if the list leaves it out. */
export function useRow<Row, Params>(
  resource: ListResource<Row, Params>,
  key: string,
  ...[params]: ParamsArgument<Params>
): ResourceState<Row | null> {
  const collection = useAccount().open(resource, params as Params);
  useEffect(() => collection.hold(key), [collection, key]);
  const view = useSyncExternalStore(collection.changed.listen, () => collection.rowView(key));
  return { ...view, ...useRefresh(collection, key) };
}

/** Fetches again whenever the screen comes to the front, for data whose changes no event tells of. */
export function useRefreshOnFocus<Data, Row, Params>(
  resource: Resource<Data, Row, Params>,
  ...[params]: ParamsArgument<Params>
): void {
  const collection = useAccount().open(resource, params as Params);
  useFocusEffect(useCallback(() => collection.invalidate(), [collection]));
}

/** Saves a row that a direct request returned, so that the next screen needs no request for it. */
export function useSaveRow<Data, Row, Params>(
  resource: Resource<Data, Row, Params>,
  ...[params]: ParamsArgument<Params>
): (row: Row) => Promise<void> {
  const collection = useAccount().open(resource, params as Params);
  return useCallback((row) => collection.save(row), [collection]);
}

function useRefresh(
  collection: { refresh(key?: string): Promise<void> },
  key?: string,
): Pick<ResourceState<unknown>, 'isRefreshing' | 'refresh'> {
  const [isRefreshing, setRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setRefreshing(true);
    await collection.refresh(key);
    setRefreshing(false);
  }, [collection, key]);
  return { isRefreshing, refresh };
}
