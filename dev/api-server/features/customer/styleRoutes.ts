import { v4 as createUuid } from 'uuid';
import type {
  AddStyleSampleRequest,
  StyleProfileResponse,
  StyleSampleResponse,
} from '../../../../src/api/generated';
import { defineRoute, type Route } from '../../route';

const SENT_MAIL = {
  'priya@acme.example': 'Hi Priya, thanks for the notes. I’ll go through them today. Alex',
  'jonas@northwind.example': 'Hi Jonas, Thursday works for me. See you then. Alex',
  'sam@example.org': 'Hi Sam, count me in for Saturday. Alex',
  'marta@acme.example': 'Hi Marta, any news on the contract? No rush. Alex',
  'lee@example.org': 'Hi Lee, that looks good. Go ahead. Alex',
};

export function createStyleSamples(): StyleSampleResponse[] {
  return Object.entries(SENT_MAIL).map(([address, text], index) => ({
    id: `sample-${index}`,
    messageId: `message-sent-${index}`,
    text,
    recipientAddresses: [address],
    writtenAt: '2027-01-04T10:00:00Z',
  }));
}

export const styleRoutes: Route[] = [
  defineRoute<StyleProfileResponse>('GET /style', ({ records }) => ({
    summary: 'Short and warm. Opens with “Hi” and signs off with a first name.',
    updatedAt: '2027-01-04T10:00:00Z',
    sampleCount: records.styleSamples.length,
    minSampleCount: 5,
    maxSampleCount: 50,
    samples: records.styleSamples,
  })),
  defineRoute<StyleSampleResponse, AddStyleSampleRequest>(
    'POST /style/samples',
    ({ records, body }) => {
      const sample = {
        id: createUuid(),
        messageId: null,
        text: body.text,
        recipientAddresses: [],
        writtenAt: new Date().toISOString(),
      };
      records.styleSamples.unshift(sample);
      return sample;
    },
  ),
  defineRoute('DELETE /style/samples/{id}', ({ records, params }) => {
    records.styleSamples = records.styleSamples.filter(({ id }) => id !== params.id);
  }),
];
