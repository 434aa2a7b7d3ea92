:host {
  display: flex;
  height: 100%;
  flex-direction: column;
  background: var(--ground);
}

header {
  display: flex;
  min-height: calc(56px + var(--ion-safe-area-top, 0px));
  flex: none;
  align-items: center;
  gap: 4px 8px;
  padding: var(--ion-safe-area-top, 0px) var(--gutter) 0;
}

.icon-button {
  margin: 0 -6px 0 -10px;
}

h1 {
  min-width: 0;
  flex: 1;
}

main {
  position: relative;
  display: flex;
  container-type: inline-size;
  min-height: 0;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  overflow: hidden auto;
  padding: 0 var(--gutter) calc(16px + var(--ion-safe-area-bottom, 0px));
  overscroll-behavior: contain;
}

:host-context(ion-tabs) main,
main:not(:last-child) {
  padding-bottom: 16px;
}

.voice {
  display: flex;
  min-height: 44px;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  background: var(--ink);
  color: var(--ground);
  font-weight: 600;
}

.voice:last-child {
  padding-bottom: var(--ion-safe-area-bottom, 0px);
}
