import { useRef } from 'react';

import type { PriceBook } from '@/model/priceBook';
import { keepIfEqual } from '@/utils/keepIfEqual';

import { useAppStore } from './useAppStore';

/** Plain data derived from the price book. The component renders again only when it differs. */
export function useBookValue<Value>(derive: (book: PriceBook, now: number) => Value): Value {
  const last = useRef<Value>(undefined);
  return useAppStore('book', (book) => {
    last.current = keepIfEqual(last.current, derive(book, Date.now()));
    return last.current;
  });
}
