export const history = {
  title: 'Verlauf',
  description: 'Partien mit offenen Karten ansehen',
  sources: { online: 'Online', solo: 'Solo' },
  outcomes: { win: 'Sieg', draw: 'Remis', loss: 'Niederlage', forfeit: 'Verlassen' },
  openReplay: 'Replay von {{name}}, {{outcome}}, {{date}}',
  deletedPlayer: 'Früherer Spieler',
  empty: {
    online: 'Noch keine Online-Partien',
    solo: 'Noch keine Solo-Partien',
    message: 'Spiel eine Partie zu Ende, dann kannst du sie hier mit offenen Karten ansehen.',
    action: 'Spiel wählen',
  },
  replay: {
    title: 'Replay',
    open: 'Replay ansehen',
    position: 'Position in der Partie',
    step: '{{index, number}} / {{total, number}}',
    play: 'Abspielen',
    pause: 'Pause',
    previousMove: 'Vorheriger Zug',
    nextMove: 'Nächster Zug',
    previousRound: 'Anfang der Runde',
    nextRound: 'Nächste Runde',
    unavailable: {
      title: 'Replay nicht verfügbar',
      message:
        'Die Partie stammt aus einer anderen Version des Spiels oder ist nicht mehr gespeichert.',
    },
  },
};
