import { useCallback } from 'react';
import { useApp } from '../contexts/AppContext';
import { useLoading } from './useLoading';

/** Loads the text of the named subjects, after which `bank.item` has it. */
export const useBankParts = (names) => {
  const { bank } = useApp();
  const joined = [...new Set(names)].join();
  const load = useCallback(() => bank.load(joined.split(',')), [bank, joined]);
  return useLoading(names.every(bank.isLoaded), load);
};

/** One question, card or road step with its text, once that is loaded; and how the loading stands. */
export const useBankItem = (id) => {
  const { bank } = useApp();
  return [bank.item(id), useBankParts(id ? [bank.partOf(id)] : [])];
};
