import type { accountsProblems } from '@ecm/core/accounts';
import type { ProblemStrings } from '@i18n';

export const accountsProblemStrings: ProblemStrings<typeof accountsProblems> = {
  wrong_credentials: [
    'E-Mail-Adresse oder Passwort ist falsch.',
    'L’adresse e-mail ou le mot de passe est incorrect.',
    'El correo o la contraseña no son correctos.',
  ],
  account_deactivated: [
    'Dieses Konto ist deaktiviert. Wenden Sie sich an einen Administrator.',
    'Ce compte est désactivé. Contactez un administrateur.',
    'Esta cuenta está desactivada. Consulte a un administrador.',
  ],
  person_only: [
    'Ein API-Token kann das nicht. Melden Sie sich als Person an.',
    'Un jeton d’API ne peut pas faire cela. Connectez-vous en personne.',
    'Un token de API no puede hacer esto. Inicie sesión como persona.',
  ],
  user_limit: [
    'Benutzerlimit erreicht ({{limit}}). Fordern Sie eine erweiterte Lizenz an.',
    'Limite d’utilisateurs atteinte ({{limit}}). Demandez une licence étendue.',
    'Límite de usuarios alcanzado ({{limit}}). Solicite una licencia ampliada.',
  ],
  store_limit: [
    'Dieser Server hat bereits seinen Datenspeicher. Ein zweiter lässt sich nicht anlegen.',
    'Ce serveur a déjà son espace de données. Impossible d’en créer un second.',
    'Este servidor ya tiene su almacén de datos. No se puede crear otro.',
  ],
  last_administrator: [
    'Mindestens ein aktiver Administrator muss bleiben.',
    'Il doit rester au moins un administrateur actif.',
    'Debe quedar al menos un administrador activo.',
  ],
  email_taken: [
    'Es gibt bereits einen Benutzer mit dieser E-Mail-Adresse.',
    'Un utilisateur a déjà cette adresse e-mail.',
    'Ya existe un usuario con este correo.',
  ],
  role_name_taken: [
    'Es gibt bereits eine Rolle mit diesem Namen.',
    'Un rôle porte déjà ce nom.',
    'Ya existe un rol con este nombre.',
  ],
  role_in_use: [
    'Benutzer oder API-Token haben diese Rolle noch. Geben Sie ihnen zuerst eine andere.',
    'Des utilisateurs ou des jetons d’API ont encore ce rôle. Donnez-leur-en d’abord un autre.',
    'Hay usuarios o tokens de API con este rol. Asígneles otro primero.',
  ],
  role_limit: [
    'Ein Datenspeicher fasst höchstens {{limit}} Rollen.',
    'Un espace de données compte au plus {{limit}} rôles.',
    'Un almacén de datos admite como máximo {{limit}} roles.',
  ],
  user_deactivated: [
    'Dieser Benutzer ist deaktiviert. Reaktivieren Sie ihn zuerst.',
    'Cet utilisateur est désactivé. Réactivez-le d’abord.',
    'Este usuario está desactivado. Reactívelo primero.',
  ],
  wrong_password: [
    'Das aktuelle Passwort ist falsch.',
    'Le mot de passe actuel est incorrect.',
    'La contraseña actual no es correcta.',
  ],
  invalid_code: [
    'Dieser Code ist falsch, abgelaufen oder wurde schon verwendet.',
    'Ce code est incorrect, a expiré ou a déjà servi.',
    'Este código es incorrecto, ha caducado o ya se usó.',
  ],
  unknown_role: ['Diese Rolle gibt es nicht.', 'Ce rôle n’existe pas.', 'Este rol no existe.'],
  invalid_time_zone: [
    'Wählen Sie eine Zeitzone wie Europe/Berlin.',
    'Choisissez un fuseau horaire comme Europe/Paris.',
    'Elija una zona horaria como Europe/Madrid.',
  ],
  invalid_currency: [
    'Wählen Sie einen Währungscode wie EUR.',
    'Choisissez un code de devise comme EUR.',
    'Elija un código de moneda como EUR.',
  ],
  too_many_attempts: [
    'Zu viele Fehlversuche. Versuchen Sie es in {{minutes}} Min. erneut.',
    'Trop d’échecs. Réessayez dans {{minutes}} min.',
    'Demasiados intentos fallidos. Inténtelo en {{minutes}} min.',
  ],
};
