import type { APIRequestContext, Page } from '@playwright/test';

import type { NewPlan, NewPlanItem, PlanDetail } from '../../src/api';
import type { ApiUser } from './apiUsers';

export async function createPlan(
  api: APIRequestContext,
  { headers }: ApiUser,
  data: NewPlan = { title: 'Play date' },
): Promise<PlanDetail> {
  return (await api.post('/plans', { headers, data })).json();
}

export async function joinPlan(api: APIRequestContext, { headers }: ApiUser, plan: PlanDetail) {
  await api.post('/plans/join', { headers, data: { inviteCode: plan.inviteCode } });
}

export async function addProposal(
  api: APIRequestContext,
  { headers }: ApiUser,
  plan: PlanDetail,
  data: NewPlanItem,
): Promise<void> {
  await api.post(`/plans/${plan.id}/items`, { headers, data });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export async function openPlan(page: Page, plan: PlanDetail): Promise<void> {
  await page.goto(`/links/plans/${plan.id}`);
  await getHeading(page, plan.title).waitFor();
}

export async function openInvite(page: Page, plan: PlanDetail): Promise<void> {
  await page.goto(`/links/invites/${plan.inviteCode}`);
}
