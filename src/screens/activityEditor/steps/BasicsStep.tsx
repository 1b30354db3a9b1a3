import type { Category, TicketUnit } from '../../../api';
import { SelectField } from '../../../components/form/SelectField';
import { isPregnancyOnly } from '../../../utils/ages';
import { allCategories, categoryDetails } from '../../../utils/activityLabels';
import { formatPrice } from '../../../utils/price';
import { AudienceFields } from '../components/AudienceFields';
import { EditorTextField } from '../components/EditorTextField';
import { FieldRow } from '../components/FieldRow';
import { currencyDetails } from '../form/currencies';
import { parsePrice } from '../form/priceText';
import { TEXT_LIMITS } from '../form/validation';
import type { EditorProps } from '../useActivityEditor';

const CATEGORY_OPTIONS = allCategories.map((value) => ({
  value,
  label: categoryDetails[value].label,
}));
const CURRENCY_OPTIONS = Object.keys(currencyDetails).map((value) => ({ value, label: value }));
const TICKET_UNIT_OPTIONS: { value: TicketUnit; label: string }[] = [
  { value: 'child', label: 'Each child' },
  { value: 'person', label: 'Each person, adults too' },
  { value: 'family', label: 'The whole family' },
];

export function BasicsStep({ editor }: EditorProps) {
  const { values, setValues } = editor.form;

  function selectCategory(category: Category) {
    const wasPregnancyClass = values.category === 'pregnancy' && isPregnancyOnly(values);
    const participants = wasPregnancyClass ? [] : values.participants;
    void setValues({
      ...values,
      category,
      participants: category === 'pregnancy' ? ['pregnancy'] : participants,
    });
  }

  return (
    <>
      <EditorTextField
        editor={editor}
        name="title"
        label="Title"
        placeholder={editor.isPlace ? 'The name of the place' : 'Name your class or event'}
        autoCapitalize="words"
      />
      <SelectField
        label="Category"
        options={CATEGORY_OPTIONS}
        value={values.category}
        onChange={selectCategory}
      />
      <AudienceFields editor={editor} />
      <PriceFields editor={editor} />
      <EditorTextField
        editor={editor}
        name="description"
        label="Description"
        placeholder="What happens, what to bring and what to wear"
        multiline
        characterLimit={TEXT_LIMITS.description}
      />
    </>
  );
}

function PriceFields({ editor }: EditorProps) {
  const { values, setFieldValue } = editor.form;
  const { priceCents } = parsePrice(values.price, values.currency);

  return (
    <>
      <FieldRow>
        <EditorTextField
          editor={editor}
          name="price"
          label={editor.isPlace ? 'Entry price' : 'Price per ticket'}
          placeholder="Free"
          hint={priceCents ? `Families pay ${formatPrice(priceCents, values.currency)}` : undefined}
          keyboardType="decimal-pad"
        />
        <SelectField
          label="Currency"
          options={CURRENCY_OPTIONS}
          value={values.currency}
          hint={currencyDetails[values.currency]?.name}
          onChange={(currency) => setFieldValue('currency', currency)}
        />
      </FieldRow>
      <SelectField
        label="One ticket for"
        options={TICKET_UNIT_OPTIONS}
        value={values.ticketUnit}
        hint="Families see the total for their group."
        onChange={(ticketUnit) => setFieldValue('ticketUnit', ticketUnit)}
      />
      {!editor.isPlace && (
        <EditorTextField
          editor={editor}
          name="ticketCovers"
          label="What a ticket covers"
          placeholder="Such as one child and one adult"
        />
      )}
    </>
  );
}
