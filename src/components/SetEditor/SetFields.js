import {memo, useRef} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {AfterFirstFrame} from 'common/FirstFrame/FirstFrame';
import {Header} from 'common/Header/Header';
import {ReadingDock} from 'common/ReadingInput/ReadingDock';
import {ReadingScrollView} from 'common/ReadingInput/ReadingScrollView';
import {ReadOnlyNotice} from 'common/ReadOnlyNotice/ReadOnlyNotice';
import {SaveFailureBar} from 'common/SaveFailureBar/SaveFailureBar';
import {Screen} from 'common/Screen/Screen';
import {checkWindowSet} from 'domain/checkWindowSet';
import {hasElementSize} from 'domain/drawing/layOutSet';
import {isReadOnly as isProjectReadOnly} from 'domain/statusTransitions';
import {useIsTablet} from 'hooks/useIsTablet';
import {useLaserMode} from 'hooks/useLaserMode';
import {useTranslation} from 'hooks/useTranslation';
import {DrawingCard} from './DrawingCard';
import {ElementCard} from './ElementCard';
import {ElementChips} from './ElementChips';
import {FitNotices} from './FitNotices';
import {OpeningChoice} from './OpeningChoice';
import {SetDetails} from './SetDetails';
import {createNewOpening} from './setDraft';
import {SetResultBar} from './SetResultBar';
import {SetSidePanel} from './SetSidePanel';
import {useStyles} from './styles';
import {useSetCommands} from './useSetCommands';
import {useSetElements} from './useSetElements';

export const SetFields = memo(function SetFields({
  form,
  project,
  openings,
  initialOpeningId,
  storedSet,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isTablet = useIsTablet();
  const scrollViewRef = useRef(null);
  const detailsRef = useRef(null);
  const {units} = project;
  const isReadOnly = isProjectReadOnly(project);
  const [isLaserMode, setIsLaserMode] = useLaserMode({isReadOnly});
  const {control} = form;
  const {isSubmitting, isSubmitted} = useFormState({control});
  const [name, openingId] = useWatch({control, name: ['name', 'openingId']});
  // Without an opening to start from, the keypad would cover that choice.
  const isMeasuring =
    isLaserMode && initialOpeningId && !storedSet && !isReadOnly;
  const editor = useSetElements({
    form,
    units,
    isLaserMode,
    initialField: isMeasuring ? 'width' : null,
  });
  const {controller, elements} = editor;
  const {saveSet, deleteSet, saveError} = useSetCommands({
    form,
    editor,
    projectId: project.id,
    openings,
    storedSet,
  });

  const showDetails = () =>
    scrollViewRef.current.scrollToView(detailsRef.current);

  const opening = openings.find(({id}) => id === openingId);
  const newOpening = createNewOpening(openings, elements);
  const frame = opening?.evaluation.frame ?? null;
  const check = elements.every(hasElementSize)
    ? checkWindowSet(elements, frame)
    : null;
  const openingChoice = (
    <OpeningChoice
      control={control}
      openings={openings.filter(
        ({id, windowSet}) => !windowSet || id === storedSet?.openingId,
      )}
      newOpening={newOpening}
      units={units}
      isReadOnly={isReadOnly}
    />
  );

  return (
    <View style={styles.columns}>
      <Screen>
        <Header
          title={name.trim() || t('setEditor.newTitle')}
          subtitle={t('setEditor.subtitle', {
            label: (opening ?? newOpening).label,
          })}
          titleHint={t('setEditor.editDetailsHint')}
          onTitlePress={isReadOnly ? undefined : showDetails}>
          {!isReadOnly && (
            <Button
              isCompact
              variant="text"
              label={t('common.save')}
              isBusy={isSubmitting}
              onPress={saveSet}
            />
          )}
        </Header>
        {saveError && (
          <SaveFailureBar
            title={t('setEditor.saveFailed')}
            error={saveError}
            onRetry={saveSet}
          />
        )}
        <ReadingScrollView
          ref={scrollViewRef}
          controller={controller}
          hasBottomInset={isTablet}>
          {isReadOnly && <ReadOnlyNotice projectId={project.id} />}
          {/* Without an opening to start from, choosing one is the first step. */}
          {!initialOpeningId && openingChoice}
          {!isTablet && (
            <DrawingCard editor={editor} frame={frame} units={units} />
          )}
          <ElementChips
            editor={editor}
            showsErrors={isSubmitted}
            isReadOnly={isReadOnly}
          />
          <ElementCard
            editor={editor}
            units={units}
            showsErrors={isSubmitted}
            isReadOnly={isReadOnly}
          />
          {!isTablet && <FitNotices check={check} />}
          <AfterFirstFrame>
            <SetDetails
              ref={detailsRef}
              control={control}
              isReadOnly={isReadOnly}
              isLaserMode={isLaserMode}
              onLaserModeChange={setIsLaserMode}
              onDelete={storedSet && deleteSet}>
              {Boolean(initialOpeningId) && openingChoice}
            </SetDetails>
          </AfterFirstFrame>
        </ReadingScrollView>
        <ReadingDock controller={controller}>
          {!isTablet && (
            <SetResultBar
              controller={controller}
              check={check}
              frame={frame}
              units={units}
            />
          )}
        </ReadingDock>
      </Screen>
      {isTablet && (
        <SetSidePanel
          editor={editor}
          check={check}
          frame={frame}
          units={units}
        />
      )}
    </View>
  );
});
