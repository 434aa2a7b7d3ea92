@import '@ionic/angular/css/core.css';
@import '@ionic/angular/css/structure.css';
@import './styles/theme.css';
@import './styles/base.css';
@import './styles/surfaces.css';
@import './styles/controls.css';
