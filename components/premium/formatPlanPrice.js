import { PLAN_LABELS } from '../../constants/premium';

/** "$29.99 / year" */
export function formatPlanPrice({ plan, displayPrice }) {
  return `${displayPrice} / ${PLAN_LABELS[plan].period}`;
}
