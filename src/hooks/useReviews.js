import { deleteReview, getCommunity, getReviews, putReview } from '../api/reviews';
import { useApiAction, useApiQuery } from './useApi';
import { usePassQuery } from './useEntitlements';

const REVIEW_QUERIES = ['mentorProfile', 'reviews', 'community'];

export function useCommunity(programmeId) {
  return useApiQuery(['community', programmeId], getCommunity);
}

export function useReviews(programmeId) {
  return usePassQuery(['reviews', programmeId], getReviews);
}

export function useSaveReview() {
  return useApiAction(putReview, REVIEW_QUERIES);
}

export function useDeleteReview() {
  return useApiAction(deleteReview, REVIEW_QUERIES, { isErrorInline: true });
}
