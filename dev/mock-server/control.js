import express from 'express';
import { changeMemberParty, dissolveCommons, holdByElection, vacateSeat } from './roster-events';

const ROSTER_EVENTS = new Map([
  ['defection', changeMemberParty],
  ['vacancy', vacateSeat],
  ['by-election', holdByElection],
  ['dissolution', dissolveCommons],
]);

/** Lets a developer change the running server with curl. docs/development.md lists the routes. */
export function createControlRouter({ state, faults, requests }) {
  return express
    .Router()
    .use(express.json())
    .get('/requests', (_request, response) => response.json(requests.map(({ url }) => url)))
    .post('/faults', (request, response) => {
      faults.add(request.body);
      response.sendStatus(204);
    })
    .delete('/faults', (_request, response) => {
      faults.clear();
      response.sendStatus(204);
    })
    .post('/events/:name', (request, response) => {
      const applyEvent = ROSTER_EVENTS.get(request.params.name);
      applyEvent?.(state, request.body);
      response.sendStatus(applyEvent ? 204 : 404);
    });
}
