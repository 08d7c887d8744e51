import type { Locale } from '@deskfolk/contract';

const en = {
  loginCode: (values: { code: string; minutes: number }) => ({
    subject: `${values.code} is your Deskfolk sign-in code`,
    text: `Your sign-in code is ${values.code}\n\nIt works once, for ${values.minutes} minutes, in the app that asked for it. Never share it. If you did not ask for it, ignore this email.`,
  }),
  accessApproved: (values: { portalName: string; url: string }) => ({
    subject: `You have access to ${values.portalName}`,
    text: `Your request to join ${values.portalName} was approved.\n\nOpen Deskfolk: ${values.url}`,
  }),
  accessRejected: (values: { portalName: string; url: string }) => ({
    subject: `Your request to join ${values.portalName} was declined`,
    text: `An admin declined your request to join ${values.portalName}. You can ask again later.\n\nOpen Deskfolk: ${values.url}`,
  }),
  accessRequested: (values: { portalName: string; title: string; url: string }) => ({
    subject: `New request to join ${values.portalName}`,
    text: `${values.title} asks for access to ${values.portalName}.\n\nReview the request: ${values.url}`,
  }),
  approvalWaiting: (values: { portalName: string; title: string; url: string }) => ({
    subject: `An agent is waiting for your approval in ${values.portalName}`,
    text: `${values.title} has proposed changes. Nothing changes until you approve.\n\nReview them: ${values.url}`,
  }),
  eventReminder: (values: { portalName: string; title: string; time: string; url: string }) => ({
    subject: `Reminder: ${values.title}`,
    text: `${values.title} (${values.portalName})\n${values.time}\n\nOpen the event: ${values.url}`,
  }),
};

const es: typeof en = {
  loginCode: (values) => ({
    subject: `${values.code} es tu código de acceso a Deskfolk`,
    text: `Tu código de acceso es ${values.code}\n\nSirve una vez, durante ${values.minutes} minutos, en la aplicación que lo pidió. No lo compartas. Si no lo pediste, ignora este correo.`,
  }),
  accessApproved: (values) => ({
    subject: `Ya tienes acceso a ${values.portalName}`,
    text: `Se aprobó tu solicitud para unirte a ${values.portalName}.\n\nAbre Deskfolk: ${values.url}`,
  }),
  accessRejected: (values) => ({
    subject: `Se rechazó tu solicitud para unirte a ${values.portalName}`,
    text: `Un administrador rechazó tu solicitud para unirte a ${values.portalName}. Puedes volver a pedirlo más adelante.\n\nAbre Deskfolk: ${values.url}`,
  }),
  accessRequested: (values) => ({
    subject: `Nueva solicitud para unirse a ${values.portalName}`,
    text: `${values.title} pide acceso a ${values.portalName}.\n\nRevisa la solicitud: ${values.url}`,
  }),
  approvalWaiting: (values) => ({
    subject: `Un agente espera tu aprobación en ${values.portalName}`,
    text: `${values.title} ha propuesto cambios. Nada cambia hasta que los apruebes.\n\nRevísalos: ${values.url}`,
  }),
  eventReminder: (values) => ({
    subject: `Recordatorio: ${values.title}`,
    text: `${values.title} (${values.portalName})\n${values.time}\n\nAbre el evento: ${values.url}`,
  }),
};

/** Mail is plain text, so that names and titles cannot become markup. */
export const MAIL_TEXTS: Record<Locale, typeof en> = { en, es };
