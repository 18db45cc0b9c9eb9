import { deleteSlot, getMentorProfile, getSlots, postApplication, postSlot } from '../api/mentor';
import { useApiAction, useApiQuery } from './useApi';

export function useMentorProfile() {
  return useApiQuery(['mentorProfile'], getMentorProfile, { staleTime: 0 });
}

export function useSubmitApplication() {
  return useApiAction(postApplication, ['mentorProfile']);
}

export function useSlots() {
  return useApiQuery(['slots'], getSlots, { staleTime: 0 });
}

export function useCreateSlot() {
  return useApiAction(postSlot, ['slots'], { isErrorInline: true });
}

export function useDeleteSlot() {
  return useApiAction(deleteSlot, ['slots', 'bookings'], { isErrorInline: true });
}
