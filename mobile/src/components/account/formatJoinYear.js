export const formatJoinYear = ({ createdAt }) => `Joined ${new Date(createdAt).getFullYear()}`;
