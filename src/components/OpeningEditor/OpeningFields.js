import {memo} from 'react';
import {View} from 'react-native';
import {QueryScreen} from 'common/QueryState/QueryScreen';
import {ReadingDock} from 'common/ReadingInput/ReadingDock';
import {ReadingScrollView} from 'common/ReadingInput/ReadingScrollView';
import {ReadOnlyNotice} from 'common/ReadOnlyNotice/ReadOnlyNotice';
import {SaveFailureBar} from 'common/SaveFailureBar/SaveFailureBar';
import {Screen} from 'common/Screen/Screen';
import {READING_FIELDS} from 'domain/readingFields';
import {isReadOnly as isProjectReadOnly} from 'domain/statusTransitions';
import {useIsTablet} from 'hooks/useIsTablet';
import {useLaserMode} from 'hooks/useLaserMode';
import {useTranslation} from 'hooks/useTranslation';
import {DetailsSection} from './DetailsSection';
import {EditorHeader} from './EditorHeader';
import {MeasuringSection} from './MeasuringSection';
import {MediaSection} from './MediaSection';
import {OpeningResultProvider} from './OpeningResultProvider';
import {OrderSection} from './OrderSection';
import {ResultPanel} from './ResultPanel';
import {ResultSummary} from './ResultSummary';
import {useStyles} from './styles';
import {useOpeningActions} from './useOpeningActions';
import {useOpeningNavigation} from './useOpeningNavigation';
import {useOpeningReadings} from './useOpeningReadings';
import {useSectionScroll} from './useSectionScroll';

const SECTION_BY_FIELD = {label: 'details', photos: 'media'};

function getInitialField({focusField, isNew}, isLaserMode) {
  if (focusField) {
    return READING_FIELDS.includes(focusField) ? focusField : null;
  }
  return isNew && isLaserMode ? READING_FIELDS[0] : null;
}

export const OpeningFields = memo(function OpeningFields({
  form,
  project,
  draft,
  onLoadOpening,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isTablet = useIsTablet();
  const isReadOnly = isProjectReadOnly(project);
  const [isLaserMode, setIsLaserMode] = useLaserMode({isReadOnly});
  const {actions, saveError, isDeleted} = useOpeningActions(form, draft);
  const {control} = form;
  const controller = useOpeningReadings({
    control,
    actions,
    units: project.units,
    isLaserMode,
    initialField: isReadOnly ? null : getInitialField(draft, isLaserMode),
  });
  const exits = useOpeningNavigation({
    opening: draft.opening,
    form,
    actions,
    controller,
    hasSaveError: Boolean(saveError) && !isDeleted,
    onLoadOpening,
  });

  const {areSectionsReady, showSection, scrollViewRef, detailsRef, mediaRef} =
    useSectionScroll(SECTION_BY_FIELD[draft.focusField]);

  function showDetails() {
    controller.hideKeypad();
    showSection('details');
  }

  if (isDeleted) {
    return (
      <QueryScreen query={{data: null}} notFoundTitle={t('opening.notFound')} />
    );
  }

  const openingId = draft.opening.id;
  const onNextOpening = isReadOnly ? null : exits.startNextOpening;
  return (
    <OpeningResultProvider
      controller={controller}
      control={control}
      project={project}
      openingId={openingId}>
      <View style={styles.columns}>
        <Screen>
          <EditorHeader
            control={control}
            controller={controller}
            exits={exits}
            onTitlePress={isReadOnly ? undefined : showDetails}
          />
          {saveError && (
            <SaveFailureBar
              title={t('opening.saveFailed')}
              error={saveError}
              onRetry={actions.save}
            />
          )}
          <ReadingScrollView
            ref={scrollViewRef}
            controller={controller}
            hasBottomInset={isTablet}
            contentContainerStyle={styles.content}>
            {isReadOnly && <ReadOnlyNotice projectId={project.id} />}
            <MeasuringSection
              openingId={openingId}
              controller={controller}
              actions={actions}
              isReadOnly={isReadOnly}
              isLaserMode={isLaserMode}
              onLaserModeChange={setIsLaserMode}
            />
            {areSectionsReady && (
              <>
                <DetailsSection
                  ref={detailsRef}
                  control={control}
                  actions={actions}
                  siblings={draft.siblings}
                  isReadOnly={isReadOnly}
                />
                <MediaSection
                  ref={mediaRef}
                  openingId={openingId}
                  units={project.units}
                  controller={controller}
                  actions={actions}
                  isReadOnly={isReadOnly}
                />
                <OrderSection
                  control={control}
                  actions={actions}
                  exits={exits}
                  isReadOnly={isReadOnly}
                />
              </>
            )}
          </ReadingScrollView>
          <ReadingDock controller={controller}>
            {!isTablet && (
              <ResultSummary
                controller={controller}
                onNextOpening={onNextOpening}
              />
            )}
          </ReadingDock>
        </Screen>
        {isTablet && <ResultPanel onNextOpening={onNextOpening} />}
      </View>
    </OpeningResultProvider>
  );
});
