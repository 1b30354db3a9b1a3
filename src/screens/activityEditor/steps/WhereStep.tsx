import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { allAmenities, amenityDetails, settingDetails } from '../../../utils/activityLabels';
import { toggleValue } from '../../search/filters';
import { EditorTextField } from '../components/EditorTextField';
import { PositionField } from '../components/PositionField';
import { TimeZoneField } from '../components/TimeZoneField';
import type { EditorProps } from '../useActivityEditor';

const SETTING_OPTIONS = (['indoor', 'outdoor', 'both'] as const).map((value) => ({
  value,
  label: settingDetails[value].label,
}));

export function WhereStep({ editor }: EditorProps) {
  const { values, setFieldValue, getFieldError } = editor.form;

  return (
    <>
      <PositionField editor={editor} />
      <EditorTextField
        editor={editor}
        name="address"
        label="Address"
        placeholder="Street, number and city"
        autoCapitalize="words"
        autoComplete="street-address"
      />
      {values.position && (
        <TimeZoneField
          position={values.position}
          value={values.timeZone}
          error={getFieldError('timeZone')}
          onChange={(timeZone) => setFieldValue('timeZone', timeZone)}
        />
      )}
      <Field label="Setting">
        <SegmentedControl
          label="Indoor or outdoor"
          options={SETTING_OPTIONS}
          value={values.setting}
          onChange={(setting) => setFieldValue('setting', setting)}
        />
      </Field>
      <Field label="Amenities">
        <ChipGroup>
          {allAmenities.map((amenity) => (
            <Chip
              key={amenity}
              label={amenityDetails[amenity].label}
              icon={amenityDetails[amenity].icon}
              selected={values.amenities.includes(amenity)}
              onPress={() =>
                setFieldValue('amenities', toggleValue(values.amenities, amenity) ?? [])
              }
            />
          ))}
        </ChipGroup>
      </Field>
    </>
  );
}
