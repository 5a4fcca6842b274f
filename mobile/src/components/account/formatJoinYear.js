export const formatJoinYear = ({ createdAt }) => `Joined in ${new Date(createdAt).getFullYear()}`;
