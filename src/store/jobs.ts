import { create } from 'zustand';

import type { JobCard } from '@/domain/job';
import type { Services } from '@/services/openServices';

import { follow } from './follow';

interface JobsState {
  cards: JobCard[];
}

export const useJobs = create<JobsState>(() => ({ cards: [] }));

export const followJobs = ({ changes, jobs }: Services) =>
  follow(changes, 'jobs', jobs.listCards, (cards) => useJobs.setState({ cards }));
