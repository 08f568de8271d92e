import { labelsInUse } from '@shared-recipe-shopping/core';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoField } from '@/features/photos/PhotoField';
import { useCollection } from '@/sync/hooks';
import { Button } from '@/ui/Button';
import { backToTab, goBackOr, navigate, replaceScreen } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { SectionHeading } from '@/ui/SectionHeading';
import { ErrorText, Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/theme';
import { useFocusProps, type FieldAddress } from './focus';
import { FormList } from './FormList';
import { LabelsField } from './LabelsField';
import { LeaveGuard } from './LeaveGuard';
import { checkForm, contentAsTyped, formsDiffer, toForm, type RecipeForm } from './recipe-form';
import { RemoveButton } from './RemoveButton';
import { useRecipeSaving, wasEdited, type Opened } from './use-recipe-saving';
import { useRescue } from './use-rescue';

export function RecipeEditor({ opened }: { opened: Opened }) {
  const { rows } = useCollection('recipes');
  const knownLabels = useMemo(() => labelsInUse(rows), [rows]);
  const current = rows.find(({ id }) => id === opened.recipeId);
  const saving = useRecipeSaving(opened, current);

  const [initialForm] = useState(() => toForm(opened.content));
  const [form, setForm] = useState(initialForm);
  const [photo, setPhoto] = useState(opened.photo);
  const [preparingPhoto, setPreparingPhoto] = useState(false);
  const [showErrors, setShowErrors] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const [focus, setFocus] = useState<FieldAddress>();
  const titleFocus = useFocusProps(focus, 'title');
  const servingsFocus = useFocusProps(focus, 'servings');
  const finished = useRef(false);

  const checked = showErrors ? checkForm(form, knownLabels) : undefined;
  const change = (changes: Partial<RecipeForm>) => setForm((before) => ({ ...before, ...changes }));
  const hasChanges = photo !== opened.photo || formsDiffer(initialForm, form);
  useRescue(opened.recipeId, () => (hasChanges && !finished.current ? contentAsTyped(form) : undefined));

  function save() {
    if (finished.current) return;
    const { content, problemAt } = checkForm(form, knownLabels);
    if (!content) {
      setFocus(problemAt);
      return setShowErrors(true);
    }
    const saved = saving.save(content, photo);
    if (saved.refusal) return setRefusal(saved.refusal);
    finished.current = true;
    if (!opened.recipeId) replaceScreen('Recipe', { recipeId: saved.recipeId });
    else if (current && opened.drafts.length === 0) goBackOr('Recipe', { recipeId: current.id });
    // The page behind is not this recipe's, and may be that of the deleted one.
    else finishWith(() => navigate('Recipe', { recipeId: saved.recipeId }));
  }

  function finishWith(action: () => void) {
    finished.current = true;
    backToTab('Recipes');
    action();
  }

  const above = (
    <View style={styles.above}>
      {opened.drafts.length > 0 && (
        <Notice message={`This is a draft that was not saved. ${opened.drafts.at(-1)?.refusal}.`} />
      )}
      {opened.original && !current && (
        <Notice message="This recipe has been deleted. Saving makes a new one." />
      )}
      <TextField
        {...titleFocus}
        label="Title"
        value={form.title}
        onChangeText={(title) => change({ title })}
        error={checked?.errors.title}
        autoComplete="off"
      />
      <TextField
        {...servingsFocus}
        label="Servings"
        hint="How many the amounts below are for."
        value={form.servings}
        onChangeText={(servings) => change({ servings })}
        error={checked?.errors.servings}
        inputMode="numeric"
        selectTextOnFocus
      />
      <PhotoField photo={photo} onChange={setPhoto} onBusy={setPreparingPhoto} />
      <SectionHeading>Ingredients</SectionHeading>
      <Text variant="secondary" centred>
        Paste a list into a name field to get a row for each line.
      </Text>
    </View>
  );

  const below = (
    <>
      <SectionHeading>Labels</SectionHeading>
      <LabelsField
        labels={form.labels}
        newLabel={form.newLabel}
        known={knownLabels}
        error={checked?.errors.newLabel}
        focus={focus}
        onChange={change}
      />
      {opened.drafts.length > 0 && (
        <RemoveButton
          verb="Discard"
          noun="draft"
          consequence="What was not saved will be lost."
          onConfirm={() => finishWith(saving.discardDraft)}
        />
      )}
      {current && (
        <RemoveButton
          verb="Delete"
          noun="recipe"
          consequence={`${current.title} is deleted for everyone in the household. Items on the shopping list stay.`}
          onConfirm={() => finishWith(() => saving.remove(current))}
        />
      )}
    </>
  );

  return (
    <Screen
      footer={
        <>
          {opened.original && current && wasEdited(opened.original, current) && (
            <Notice message="Someone has changed this recipe meanwhile. Saving replaces only the parts that you changed." />
          )}
          <ErrorText centred>{checked?.problem || refusal}</ErrorText>
          <Button label="Save" busy={preparingPhoto} onPress={save} />
        </>
      }
    >
      <FormList
        ingredients={form.ingredients}
        steps={form.steps}
        onChange={change}
        focus={focus}
        onFocus={setFocus}
        showErrors={showErrors}
        above={above}
        below={below}
      />
      <LeaveGuard hasChanges={hasChanges} finished={finished} />
    </Screen>
  );
}

const styles = StyleSheet.create({ above: { gap: space.l, paddingTop: space.l, paddingBottom: space.s } });
