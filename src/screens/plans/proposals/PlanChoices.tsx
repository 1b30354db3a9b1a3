import type { PlanSummary } from '../../../api';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { FormTextField } from '../../../components/form/FormTextField';
import type { PagedQuery } from '../../../components/PagedList';
import { ShowMoreButton } from '../../../components/ShowMoreButton';
import type { Form } from '../../../hooks/useForm';
import { formatDate } from '../../../utils/dates';
import { getPagedItems } from '../../../utils/paging';
import { joinDetails } from '../../../utils/text';
import type { ProposalValues } from './useProposalForm';

interface PlanChoicesProps {
  form: Form<ProposalValues>;
  plansQuery: PagedQuery<PlanSummary>;
}

export function PlanChoices({ form, plansQuery }: PlanChoicesProps) {
  const { isNewPlan, planId } = form.values;

  function selectPlan(selectedId: string | null) {
    void form.setValues({ ...form.values, planId: selectedId, isNewPlan: selectedId === null });
  }

  return (
    <>
      <Field label="Plan" error={form.getFieldError('planId')}>
        <ChipGroup>
          {getPagedItems(plansQuery.data).map(({ id, title, date }) => (
            <Chip
              key={id}
              label={joinDetails(title, date && formatDate(date, 'MMM d'))}
              selected={id === planId}
              onPress={() => selectPlan(id)}
            />
          ))}
          <Chip
            icon="plus"
            label="New plan"
            selected={isNewPlan}
            onPress={() => selectPlan(null)}
          />
        </ChipGroup>
      </Field>
      <ShowMoreButton query={plansQuery} label="Show more plans" />
      {isNewPlan && (
        <FormTextField form={form} name="title" label="Plan name" placeholder="Museum play date" />
      )}
    </>
  );
}
