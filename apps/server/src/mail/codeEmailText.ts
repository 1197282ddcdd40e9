import { EMAIL_CODE_LIFETIME_MINUTES as MINUTES, type Language } from '@card-table/protocol';
import type { CodePurpose } from '../database/schema';

interface PurposeText {
  /** Follows the code. */
  subject: string;
  title: string;
  instructions: string;
}

interface CodeEmailText extends Record<CodePurpose, PurposeText> {
  expiry: string;
  warning: string;
}

/** The languages other than English are model-translated, without a native speaker's review. */
export const CODE_EMAIL_TEXT: Record<Language, CodeEmailText> = {
  en: {
    signIn: {
      subject: 'is your Card Table sign-in code',
      title: 'Your sign-in code',
      instructions: 'Enter this code in Card Table to sign in.',
    },
    deletion: {
      subject: 'is your code to delete your Card Table account',
      title: 'Delete your account',
      instructions: 'Enter this code on the deletion page. This cannot be undone.',
    },
    expiry: `It works once and expires in ${MINUTES} minutes.`,
    warning: 'Never share this code. If you did not ask for it, you can ignore this email.',
  },
  fr: {
    signIn: {
      subject: 'est votre code de connexion à Card Table',
      title: 'Votre code de connexion',
      instructions: 'Saisissez ce code dans Card Table pour vous connecter.',
    },
    deletion: {
      subject: 'est votre code pour supprimer votre compte Card Table',
      title: 'Supprimer votre compte',
      instructions: 'Saisissez ce code sur la page de suppression. Cette action est définitive.',
    },
    expiry: `Il est à usage unique et expire dans ${MINUTES} minutes.`,
    warning: 'Ne partagez jamais ce code. Si vous ne l’avez pas demandé, ignorez cet e-mail.',
  },
  it: {
    signIn: {
      subject: 'è il tuo codice di accesso a Card Table',
      title: 'Il tuo codice di accesso',
      instructions: 'Inserisci questo codice in Card Table per accedere.',
    },
    deletion: {
      subject: 'è il codice per eliminare il tuo account Card Table',
      title: 'Elimina il tuo account',
      instructions: 'Inserisci questo codice nella pagina di eliminazione. L’azione è definitiva.',
    },
    expiry: `Vale una sola volta e scade tra ${MINUTES} minuti.`,
    warning: 'Non condividere mai questo codice. Se non l’hai richiesto, ignora questa email.',
  },
  es: {
    signIn: {
      subject: 'es tu código de acceso a Card Table',
      title: 'Tu código de acceso',
      instructions: 'Introduce este código en Card Table para iniciar sesión.',
    },
    deletion: {
      subject: 'es tu código para eliminar tu cuenta de Card Table',
      title: 'Elimina tu cuenta',
      instructions: 'Introduce este código en la página de eliminación. No se puede deshacer.',
    },
    expiry: `Solo sirve una vez y caduca en ${MINUTES} minutos.`,
    warning: 'Nunca compartas este código. Si no lo has pedido, puedes ignorar este correo.',
  },
  de: {
    signIn: {
      subject: 'ist dein Anmeldecode für Card Table',
      title: 'Dein Anmeldecode',
      instructions: 'Gib diesen Code in Card Table ein, um dich anzumelden.',
    },
    deletion: {
      subject: 'ist dein Code zum Löschen deines Card-Table-Kontos',
      title: 'Dein Konto löschen',
      instructions: 'Gib diesen Code auf der Löschseite ein. Das Löschen ist endgültig.',
    },
    expiry: `Er gilt einmal und läuft in ${MINUTES} Minuten ab.`,
    warning: 'Gib den Code nie weiter. Hast du ihn nicht angefordert, ignoriere diese E-Mail.',
  },
};
