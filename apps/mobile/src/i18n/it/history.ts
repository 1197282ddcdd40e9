export const history = {
  title: 'Storico partite',
  description: 'Rivedi una partita a carte scoperte',
  sources: { online: 'Online', solo: 'In singolo' },
  outcomes: { win: 'Vinta', draw: 'Pari', loss: 'Persa', forfeit: 'Ritiro' },
  openReplay: 'Rivedi {{name}}, {{outcome}}, {{date}}',
  deletedPlayer: 'Ex giocatore',
  empty: {
    online: 'Ancora nessuna partita online',
    solo: 'Ancora nessuna partita in singolo',
    message: 'Finisci una partita e qui potrai rivederla a carte scoperte.',
    action: 'Scegli un gioco',
  },
  replay: {
    title: 'Replay',
    open: 'Guarda il replay',
    position: 'Punto della partita',
    step: '{{index, number}} / {{total, number}}',
    play: 'Riproduci',
    pause: 'Pausa',
    previousMove: 'Mossa precedente',
    nextMove: 'Mossa successiva',
    previousRound: 'Inizio della mano',
    nextRound: 'Mano successiva',
    unavailable: {
      title: 'Replay non disponibile',
      message:
        'La partita è stata giocata con un’altra versione del gioco, o non è più in archivio.',
    },
  },
};
