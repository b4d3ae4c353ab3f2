import type { connectProblems } from '@ecm/core/connect';
import type { ProblemStrings } from '@i18n';

export const connectProblemStrings: ProblemStrings<typeof connectProblems> = {
  name_not_found: [
    'Der Name wurde nicht gefunden. Prüfen Sie die Schreibweise und Ihr Netzwerk oder VPN.',
    'Le nom est introuvable. Vérifiez son orthographe et votre réseau ou VPN.',
    'No se encontró el nombre. Compruebe cómo está escrito y su red o VPN.',
  ],
  refused: [
    'Die Verbindung wurde abgelehnt. Prüfen Sie den Port und ob der Server läuft.',
    'La connexion a été refusée. Vérifiez le port et que le serveur est démarré.',
    'Se rechazó la conexión. Compruebe el puerto y que el servidor esté en marcha.',
  ],
  timed_out: [
    'Es kam keine rechtzeitige Antwort. Prüfen Sie Netzwerk, VPN und Firewall.',
    'Aucune réponse à temps. Vérifiez votre réseau ou VPN et le pare-feu.',
    'No llegó respuesta a tiempo. Compruebe su red o VPN y el cortafuegos.',
  ],
  certificate_untrusted: [
    'Dem Zertifikat wird nicht vertraut. Installieren Sie zuerst die CA des Servers.',
    'Le certificat n’est pas approuvé. Installez d’abord l’autorité du serveur.',
    'El certificado no es de confianza. Instale primero la CA del servidor.',
  ],
  certificate_wrong: [
    'Das Zertifikat ist abgelaufen oder gilt für einen anderen Namen. Prüfen Sie die Adresse.',
    'Le certificat a expiré ou porte un autre nom. Vérifiez l’adresse.',
    'El certificado ha caducado o es de otro nombre. Compruebe la dirección.',
  ],
  not_https: [
    'Dieser Port spricht kein https. Prüfen Sie den Port.',
    'Ce port ne parle pas https. Vérifiez le port.',
    'Este puerto no usa https. Compruebe el puerto.',
  ],
  proxy_down: [
    'Ein Proxy antwortet, aber der Server dahinter läuft nicht. Starten Sie den Server.',
    'Un proxy répond, mais le serveur derrière lui est arrêté. Démarrez le serveur.',
    'Responde un proxy, pero el servidor que hay detrás está parado. Inicie el servidor.',
  ],
  no_answer: [
    'Es kam keine Verbindung zustande, und dieses Gerät nennt keinen Grund.',
    'La connexion a échoué et cet appareil n’en donne pas la raison.',
    'No se pudo conectar y este dispositivo no indica el motivo.',
  ],
  web_page: [
    'Eine Web- oder Anmeldeseite hat geantwortet. Prüfen Sie Adresse und Pfad.',
    'Une page web ou de connexion a répondu. Vérifiez l’adresse et son chemin.',
    'Respondió una página web o de acceso. Compruebe la dirección y su ruta.',
  ],
  wrong_shape: [
    'Ein anderer Dienst hat geantwortet. Prüfen Sie Port und Pfad.',
    'Un autre type de service a répondu. Vérifiez le port et le chemin.',
    'Respondió otro tipo de servicio. Compruebe el puerto y la ruta.',
  ],
  hidden_reply: [
    'Etwas hat geantwortet, aber der Browser lässt die App die Antwort nicht lesen.',
    'Quelque chose a répondu, mais le navigateur empêche l’application de le lire.',
    'Algo respondió, pero el navegador no deja que la aplicación lo lea.',
  ],
  redirect: [
    'Diese Adresse leitet auf eine andere weiter.',
    'Cette adresse redirige vers une autre.',
    'Esta dirección redirige a otra.',
  ],
  app_too_old: [
    'Diese App ist zu alt für den Server. Aktualisieren Sie die App.',
    'Cette application est trop ancienne pour le serveur. Mettez-la à jour.',
    'Esta aplicación es demasiado antigua para el servidor. Actualice la aplicación.',
  ],
  server_too_old: [
    'Der Server ist zu alt für diese App. Aktualisieren Sie den Server.',
    'Le serveur est trop ancien pour cette application. Mettez le serveur à jour.',
    'El servidor es demasiado antiguo para esta aplicación. Actualice el servidor.',
  ],
  other_server: [
    'Unter dieser Adresse antwortet jetzt ein anderer Server.',
    'Un autre serveur répond désormais à cette adresse.',
    'Ahora responde otro servidor en esta dirección.',
  ],
  offline: ['Verbindung erforderlich', 'Connexion requise', 'Se necesita conexión'],
  timeout: [
    'Der Server hat zu lange gebraucht. Versuchen Sie es erneut.',
    'Le serveur a mis trop de temps à répondre. Réessayez.',
    'El servidor tardó demasiado en responder. Inténtelo de nuevo.',
  ],
  cancelled: [
    'Der Vorgang wurde abgebrochen.',
    'L’opération a été annulée.',
    'Se canceló la operación.',
  ],
  unexpected_reply: [
    'Der Server hat eine Antwort gesendet, die die App nicht lesen kann.',
    'Le serveur a envoyé une réponse que l’application ne peut pas lire.',
    'El servidor envió una respuesta que la aplicación no puede leer.',
  ],
  app_fault: [
    'In der App ist ein Fehler aufgetreten. Versuchen Sie es erneut.',
    'L’application a rencontré une erreur. Réessayez.',
    'Se produjo un error en la aplicación. Inténtelo de nuevo.',
  ],
  device_storage: [
    'Dieses Gerät konnte die Änderung nicht speichern. Prüfen Sie den freien Speicher.',
    'Cet appareil n’a pas pu enregistrer la modification. Vérifiez l’espace libre.',
    'Este dispositivo no pudo guardar el cambio. Compruebe el espacio libre.',
  ],
  https_required: ['https erforderlich', 'https requis', 'Se requiere https'],
  invalid_address: [
    'Geben Sie eine Adresse wie office.example:8443 ein.',
    'Saisissez une adresse comme office.example:8443.',
    'Introduzca una dirección como office.example:8443.',
  ],
  address_with_password: [
    'Lassen Sie Benutzername und Passwort in der Adresse weg.',
    'Retirez le nom d’utilisateur et le mot de passe de l’adresse.',
    'Quite el usuario y la contraseña de la dirección.',
  ],
  profile_limit: [
    'Es lassen sich höchstens {{limit}} Server speichern.',
    'Vous pouvez enregistrer {{limit}} serveurs au plus.',
    'Se pueden guardar {{limit}} servidores como máximo.',
  ],
};
