import { asViewer } from './client';
import { askSocket } from './socket';

export const fetchInbox = (cursor) => asViewer.get('/inbox', { cursor });
export const fetchUnread = () => asViewer.get('/inbox/unread');
export const fetchConversations = (query) => asViewer.get('/conversations', query);
export const fetchConversation = (id) => asViewer.get(`/conversations/${id}`);
export const openConversation = (listingId) => asViewer.post('/conversations', { listingId });
export const fetchMessages = (id, query) => asViewer.get(`/conversations/${id}/messages`, query);
export const deliverMessage = (message) => askSocket('message:send', message);
export const sendReadMark = (mark) => askSocket('conversation:read', mark);
