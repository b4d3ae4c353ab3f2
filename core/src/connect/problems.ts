import type { ProblemTable } from '../problems/table';

/** Why a server's test failed. Status 0 marks a cause that a client finds and no server sends. */
export const reasonProblems = {
  name_not_found: [0, 'The name was not found. Check its spelling, and your network or VPN.'],
  refused: [0, 'The connection was refused. Check the port, and that the server is running.'],
  timed_out: [0, 'No answer came in time. Check your network or VPN, and any firewall.'],
  certificate_untrusted: [0, "The certificate is not trusted. Install the server's CA first."],
  certificate_wrong: [0, 'The certificate has expired or is for another name. Check the address.'],
  not_https: [0, 'This port does not speak https. Check the port.'],
  proxy_down: [0, 'A proxy answered, but the server behind it is down. Start the server.'],
  no_answer: [0, 'No connection was made, and this device does not say why.'],
  web_page: [0, 'A web or login page answered. Check the address and its path.'],
  wrong_shape: [0, 'Another kind of service answered. Check the port and the path.'],
  hidden_reply: [0, 'Something answered, but the browser does not let the app read it.'],
  redirect: [0, 'This address redirects to another one.'],
  app_too_old: [0, 'This app is too old for the server. Update the app.'],
  server_too_old: [0, 'The server is too old for this app. Update the server.'],
  other_server: [0, 'A different server now answers at this address.'],
} as const satisfies ProblemTable;

export const connectProblems = {
  ...reasonProblems,
  offline: [0, 'Needs connection'],
  timeout: [0, 'The server took too long to answer. Try again.'],
  cancelled: [0, 'This was cancelled.'],
  unexpected_reply: [0, 'The server sent an answer that the app cannot read.'],
  app_fault: [0, 'The app ran into a fault. Try again.'],
  device_storage: [0, 'This device could not store the change. Check its free space.'],
  https_required: [422, 'https required'],
  invalid_address: [422, 'Enter an address such as office.example:8443.'],
  address_with_password: [422, 'Leave the user name and password out of the address.'],
  profile_limit: [409, 'At most {{limit}} servers can be saved.'],
} as const satisfies ProblemTable;
