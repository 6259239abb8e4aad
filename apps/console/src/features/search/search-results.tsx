import type { SearchResults } from '@longbed/api-client';
import { formatDate, joinDetails } from '@longbed/shared';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoCarOutline, IoCubeOutline, IoPersonOutline, IoSearchOutline } from 'react-icons/io5';

import { JobStatusPill, Text } from '@/components';
import { formatContact, formatReference, getPersonName } from '@/format';

type SearchOption = { path: string; icon: IconType; title: string; caption?: string; trailing?: ReactNode };

/** The first option searches the jobs list, so that Enter works before any result has arrived. */
export function buildSearchOptions(text: string, results: SearchResults | undefined): SearchOption[] {
  const people = (results?.people ?? []).map((person) => ({
    path: person.plate ? `/drivers/${person.id}` : `/jobs?personId=${person.id}`,
    icon: person.plate ? IoCarOutline : IoPersonOutline,
    title: getPersonName(person),
    caption: formatContact(person),
    trailing: person.plate && <Text variant="mono">{person.plate}</Text>,
  }));
  const jobs = (results?.jobs ?? []).map((job) => ({
    path: `/jobs/${job.id}`,
    icon: IoCubeOutline,
    title: job.itemDescription,
    caption: joinDetails(formatReference(job.id), getPersonName(job.customer), formatDate(job.createdAt)),
    trailing: <JobStatusPill job={job} />,
  }));
  const allJobsPath = `/jobs?${new URLSearchParams({ q: text })}`;
  return [{ path: allJobsPath, icon: IoSearchOutline, title: `All jobs matching “${text}”` }, ...people, ...jobs];
}
