import published from '@/docs/openapi.json';
import { describeApi } from '@/scripts/openApi';

it('publishes the API as it is; `npm run docs:api` writes it anew', () => {
	expect(published).toEqual(JSON.parse(JSON.stringify(describeApi())));
});

it('describes the fields of the contract, also behind checks of our own', () => {
	const { properties, required } =
		published.paths['/docs'].post.requestBody.content['application/json'].schema;
	expect(required).toEqual(expect.arrayContaining(['type', 'customerId', 'lines']));
	expect(JSON.stringify(properties.dueDate)).toContain('"format":"date"');
	expect(JSON.stringify(properties.lines)).toContain('"unitPrice"');
});
