import { useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useActions, useAppState } from '../../context/StoreContext';
import { appendAlias, findDraftErrors } from '../../domain/exercise/exerciseDraft';
import { selectExercises } from '../../store/exercises/exerciseSelectors';
import { useAsyncAction } from '../ui/useAsyncAction';

const NO_ERRORS = {};

/** The state of the form that edits `exercise`, or without one creates an exercise called `name`. */
export function useExerciseForm({ exercise, name = '', onSave }) {
  const { saveExercise } = useActions();
  const { haptics } = useServices();
  const exercises = useAppState(selectExercises);
  const [initialDraft] = useState(
    exercise ?? { name, muscleGroup: null, equipment: 'barbell', aliases: [] },
  );
  const [draft, setDraft] = useState(initialDraft);
  const [aliasText, setAliasText] = useState('');
  const [isErrorShown, setIsErrorShown] = useState(false);
  const nameInputRef = useRef(null);

  // A spoken name that was typed but not added yet is saved too.
  const completeDraft = { ...draft, aliases: appendAlias(draft.aliases, aliasText) };
  const [saveDraft, isSaving] = useAsyncAction(async () =>
    onSave(await saveExercise(completeDraft)),
  );

  function submitDraft() {
    const errors = findDraftErrors(completeDraft, exercises);
    const hasErrors = Object.keys(errors).length > 0;
    setIsErrorShown(hasErrors);
    // Focus scrolls the field and its error back into view.
    if (errors.name) nameInputRef.current.focus();
    if (hasErrors) haptics.playWarning();
    else saveDraft();
  }

  function addAlias() {
    setDraft(completeDraft);
    setAliasText('');
  }

  return {
    draft,
    completeDraft,
    aliasText,
    errors: isErrorShown ? findDraftErrors(completeDraft, exercises) : NO_ERRORS,
    hasChanges: JSON.stringify(completeDraft) !== JSON.stringify(initialDraft),
    isSaving,
    nameInputRef,
    updateDraft: (changes) => setDraft({ ...draft, ...changes }),
    setAliasText,
    addAlias,
    submitDraft,
  };
}
