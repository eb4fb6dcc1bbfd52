import {useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {createProjectSearch} from 'domain/createProjectSearch';
import {NoMatch} from './NoMatch';
import {ProjectGrid} from './ProjectGrid';
import {SearchField} from './SearchField';
import {StatusFilter} from './StatusFilter';
import {useStyles} from './styles';
import {ALL_STATUSES, filterByStatus, useStatusFilter} from './useStatusFilter';

export function FilteredProjects({projects}) {
  const styles = useStyles();
  const listRef = useRef(null);
  const [searchText, setSearchText] = useState('');
  const [statusFilter, setStatusFilter] = useStatusFilter();

  const searchProjects = useMemo(
    () => createProjectSearch(projects),
    [projects],
  );
  const searchResults = useMemo(
    () => searchProjects(searchText),
    [searchProjects, searchText],
  );
  const shownProjects = useMemo(
    () => filterByStatus(searchResults, statusFilter),
    [searchResults, statusFilter],
  );

  function scrollToTop() {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }

  function changeSearchText(text) {
    setSearchText(text);
    scrollToTop();
  }

  function changeStatusFilter(filter) {
    setStatusFilter(filter);
    scrollToTop();
  }

  function showAllStatuses() {
    setStatusFilter(ALL_STATUSES);
  }

  function showAllProjects() {
    setSearchText('');
    showAllStatuses();
  }

  return (
    <>
      <View style={styles.filters}>
        <SearchField value={searchText} onChange={changeSearchText} />
        <StatusFilter
          projects={searchResults}
          value={statusFilter}
          onChange={changeStatusFilter}
        />
      </View>
      <ProjectGrid
        ref={listRef}
        projects={shownProjects}
        emptyState={
          searchResults.length === 0 ? (
            <NoMatch
              textKey="noSearchMatch"
              icon="search-x"
              searchText={searchText}
              onReset={showAllProjects}
            />
          ) : (
            <NoMatch
              textKey="noStatusMatch"
              icon="folder"
              onReset={showAllStatuses}
            />
          )
        }
      />
    </>
  );
}
