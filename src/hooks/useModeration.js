import { deleteBlock, getBlocks, postReport, putBlock } from '../api/moderation';
import { useApiAction, useApiQuery } from './useApi';

const BLOCK_QUERIES = ['blocks', 'mentors', 'bookings', 'reviews', 'community'];

export function useSendReport() {
  return useApiAction(postReport, [], { isErrorInline: true });
}

export function useBlocks() {
  return useApiQuery(['blocks'], getBlocks);
}

export function useBlockMentor() {
  return useApiAction(putBlock, BLOCK_QUERIES, { isErrorInline: true });
}

export function useUnblockMentor() {
  return useApiAction(deleteBlock, BLOCK_QUERIES, { isErrorInline: true });
}
