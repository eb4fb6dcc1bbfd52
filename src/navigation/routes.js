export const ROUTES = {
  ProjectList: 'ProjectList',
  ProjectForm: 'ProjectForm',
  ProjectDetail: 'ProjectDetail',
  SiteCheck: 'SiteCheck',
  OpeningEditor: 'OpeningEditor',
  SetEditor: 'SetEditor',
  DimensionLines: 'DimensionLines',
  Settings: 'Settings',
  LaserHelp: 'LaserHelp',
  Licences: 'Licences',
  CompanyProfile: 'CompanyProfile',
};
